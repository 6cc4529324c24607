"""`flask subscriptions`: grants and revocations by the operator."""

from datetime import timedelta

import click
from flask.cli import AppGroup

from koyomi.accounts.models import User
from koyomi.accounts.users import find_user
from koyomi.subscriptions.service import (
    end_subscription,
    extend_subscription,
    get_subscription_state,
)

subscription_commands = AppGroup("subscriptions", help="Grant and revoke subscriptions.")


@subscription_commands.command("grant")
@click.argument("email")
@click.option("--days", "day_count", type=click.IntRange(1, 36_500), required=True)
def grant_subscription(email: str, day_count: int) -> None:
    """Add days to the paid period of the account EMAIL."""
    user = _require_user(email)
    extend_subscription(user.id, timedelta(days=day_count))
    _print_subscription(user)


@subscription_commands.command("revoke")
@click.argument("email")
def revoke_subscription(email: str) -> None:
    """Expire the subscription of the account EMAIL now. Its backup is kept."""
    user = _require_user(email)
    end_subscription(user.id)
    _print_subscription(user)


def _require_user(email: str) -> User:
    user = find_user(email.strip().lower())
    if user is None:
        raise click.ClickException(f"No account has email {email}. The first sign-in creates it.")
    return user


def _print_subscription(user: User) -> None:
    click.echo(f"{user.email} {get_subscription_state(user.id).model_dump_json(by_alias=True)}")
