"""Production entry of the call controller: `python -m linnet.call_controller`."""

from linnet.calls.controller import run_controller
from linnet.production import create_production_app

if __name__ == "__main__":
    run_controller(create_production_app())
