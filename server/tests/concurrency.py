from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from linnet.extensions import db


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
