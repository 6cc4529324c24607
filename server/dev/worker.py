"""The entry point of `celery --app dev.worker`."""

from dev.app import create_app
from koyomi.jobs import create_celery

celery = create_celery(create_app())
