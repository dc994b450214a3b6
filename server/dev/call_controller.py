"""Dev entry of the call controller."""

from dev.app import create_dev_app
from linnet.calls.controller import run_controller

if __name__ == "__main__":
    run_controller(create_dev_app())
