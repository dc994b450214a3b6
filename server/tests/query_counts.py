import re

from sqlalchemy import Engine, event


def count_queries(function):
    """Returns the number of SQL statements that `function` runs.

    Savepoints, and the PREPARE that a query needs once on each connection, do not count.
    """
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return sum(
        not re.search("SAVEPOINT|^PREPARE", statement) for statement in statements
    )
