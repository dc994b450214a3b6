from linnet.channels.trending import refresh_trending_scores
from linnet.task_queue import celery

TRENDING_INTERVAL_SECONDS = 60


@celery.task
def refresh_trending() -> None:
    refresh_trending_scores()


celery.add_periodic_task(
    TRENDING_INTERVAL_SECONDS, refresh_trending.s(), expires=TRENDING_INTERVAL_SECONDS
)
