from flask import current_app


def run_command(*arguments, stdin=None):
    """Runs `flask <arguments>` and returns click's result."""
    return current_app.test_cli_runner().invoke(
        args=list(map(str, arguments)), input=stdin
    )
