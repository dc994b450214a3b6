from sqlalchemy import event

from linnet.extensions import db


def count_queries(function):
    """Returns the number of SQL statements that `function` runs, without savepoints."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return sum("SAVEPOINT" not in statement for statement in statements)
