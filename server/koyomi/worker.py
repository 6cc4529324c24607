"""The entry point of `celery --app koyomi.worker`."""

from koyomi import create_app
from koyomi.jobs import create_celery

celery = create_celery(create_app())
