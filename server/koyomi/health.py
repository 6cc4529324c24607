"""The health check."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from koyomi.database import db
from koyomi.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def check_health() -> Health:
    """Answer 200 when the database answers."""
    db.session.execute(select(1))
    return Health(status="ok")
