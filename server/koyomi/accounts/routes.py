from apiflask import APIBlueprint

from koyomi.accounts.deletion import mark_account_deleted
from koyomi.accounts.schemas import Account
from koyomi.auth.bearer import bearer_auth, get_current_session
from koyomi.subscriptions.service import get_subscription_state

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/account")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Account)
def get_account() -> Account:
    """Return the account and its subscription."""
    user = get_current_session().user
    return Account(id=user.id, email=user.email, subscription=get_subscription_state(user.id))


@blueprint.delete("/account")
@blueprint.auth_required(bearer_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Delete the account and all its data, whatever its subscription status."""
    mark_account_deleted(get_current_session())
    return ""
