from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from linnet.extensions import db
from linnet.transactions import commit_transaction
from tests.polling import wait_for_lock_waiter


def run_concurrently(functions):
    """Starts `functions` together, each in a thread, and returns their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results


def commit_while_blocked(function, *arguments):
    """Commits the test's transaction once `function` waits for one of its locks."""
    with ThreadPoolExecutor() as executor:
        future = executor.submit(function, *arguments)
        wait_for_lock_waiter()
        commit_transaction()
    return future.result()
