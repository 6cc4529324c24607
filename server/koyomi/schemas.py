"""The base class of the schemas that validate requests and generate openapi.json."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
