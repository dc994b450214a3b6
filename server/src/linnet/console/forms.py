"""The console's forms. FlaskForm adds a CSRF token to each and checks it."""

from flask_wtf import FlaskForm
from wtforms import EmailField, PasswordField, RadioField
from wtforms.validators import InputRequired, Length, Regexp

from linnet.moderation.models import ActionType

EMAIL_PATTERN = r"[\w.+'-]{1,64}@[\w.-]{1,255}\Z"
MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256


class SignInForm(FlaskForm):
    email = EmailField("Email", [InputRequired(), Regexp(EMAIL_PATTERN)])
    password = PasswordField(
        "Password", [InputRequired(), Length(max=MAX_PASSWORD_LENGTH)]
    )


class ActionForm(FlaskForm):
    action = RadioField(choices=list(ActionType), coerce=ActionType)
