import sys
from subprocess import CalledProcessError

import pytest

from linnet.media.processes import run_process


def test_process_that_exceeds_its_timeout_is_killed():
    with pytest.raises(CalledProcessError, match="SIGKILL"):
        run_process(["sleep", "600"], timeout_seconds=0)


def test_exit_before_gevent_watches_the_process_is_not_missed():
    # The delay lets the child exit before gevent's wrapper of posix_spawnp continues.
    script = """
import os, time
spawn, sleep = os.posix_spawnp, time.sleep
os.posix_spawnp = lambda *args, **kwargs: (spawn(*args, **kwargs), sleep(0.2))[0]
from gevent import monkey
monkey.patch_all()
from linnet.media.processes import run_process
print(run_process(["echo", "done"], timeout_seconds=60))
"""

    output = run_process([sys.executable, "-c", script], timeout_seconds=60)

    assert b"done" in output
