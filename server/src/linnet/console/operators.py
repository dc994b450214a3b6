"""Operator accounts and their browser sessions."""

from uuid import uuid4

from flask import session
from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from linnet.extensions import db
from linnet.moderation.models import Operator

SESSION_KEY_NAME = "operator_session_key"


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_operator(email: str) -> Operator | None:
    return db.session.scalar(select(Operator).filter_by(email=normalize_email(email)))


def set_password(operator: Operator, password: str | None) -> None:
    """Ends the operator's sessions. A `password` of None disables the account."""
    operator.password_hash = password and generate_password_hash(password)
    operator.session_key = uuid4()


def authenticate_operator(email: str, password: str) -> Operator | None:
    operator = find_operator(email)
    if operator is None or operator.password_hash is None:
        # Takes as long as a check, so that the response time reveals no address.
        generate_password_hash(password)
        return None
    return operator if check_password_hash(operator.password_hash, password) else None


def start_session(operator: Operator) -> None:
    session.clear()
    session.permanent = True
    session[SESSION_KEY_NAME] = operator.session_key


def end_sessions(operator: Operator) -> None:
    operator.session_key = uuid4()
    session.clear()


def find_session_operator() -> Operator | None:
    if SESSION_KEY_NAME not in session:
        return None
    return db.session.scalar(
        select(Operator).filter_by(session_key=session[SESSION_KEY_NAME])
    )
