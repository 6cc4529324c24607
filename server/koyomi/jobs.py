"""Runs the cleanup jobs on a Celery schedule."""

from datetime import timedelta

from celery import Celery
from flask import Flask

from koyomi.cleanup import CLEANUP_JOBS

CLEANUP_INTERVAL = timedelta(minutes=15)


def create_celery(app: Flask) -> Celery:
    settings = app.extensions["settings"]
    celery = Celery("koyomi", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_prefix},
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )
    jobs_by_name = {job.__name__: job for job in CLEANUP_JOBS}

    @celery.task(name="run_cleanup_job", shared=False)
    def run_cleanup_job(job_name: str) -> None:
        with app.app_context():
            jobs_by_name[job_name]()

    celery.conf.beat_schedule = {
        job_name: {
            "task": run_cleanup_job.name,
            "args": [job_name],
            "schedule": CLEANUP_INTERVAL,
            # A worker that was down skips the backlog.
            "options": {"expires": CLEANUP_INTERVAL.total_seconds()},
        }
        for job_name in jobs_by_name
    }
    return celery
