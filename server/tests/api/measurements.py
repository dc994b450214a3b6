import statistics
import time
from typing import NamedTuple

from tests.api.dataset import create_dataset
from tests.api.examples import build_examples
from tests.api.runner import open_runner
from tests.query_counts import count_queries
from tests.task_queue import discard_tasks


class Measurement(NamedTuple):
    query_count: int
    median_ms: float


def measure_operations(row_count, repeat_count=1):
    """Returns a Measurement of every example, by name. Each example must succeed."""
    data = create_dataset(row_count)
    # Tasks run in the worker, so they are not part of an operation's cost.
    with open_runner(data) as runner, discard_tasks():
        return {
            name: _measure_example(runner, name, example, repeat_count)
            for name, example in build_examples(data).items()
        }


def _measure_example(runner, name, example, repeat_count):
    durations_ms = []

    def time_example():
        start_time = time.perf_counter()
        error = runner.send_example(name, example)
        durations_ms.append(1000 * (time.perf_counter() - start_time))
        assert error is None, f"The example of {name} failed with {error}"

    for _ in range(repeat_count):
        with runner.isolate_changes(example):
            query_count = count_queries(time_example)
    return Measurement(query_count, statistics.median(durations_ms))
