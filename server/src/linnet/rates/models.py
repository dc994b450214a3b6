from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from linnet.extensions import Base


class LineType(StrEnum):
    LANDLINE = auto()
    MOBILE = auto()


class Rate(Base):
    __tablename__ = "rates"

    # ISO 3166 code. It separates countries that share a calling code.
    region: Mapped[str] = mapped_column(primary_key=True)
    line_type: Mapped[LineType] = mapped_column(primary_key=True)
    # Leading digits of an E.164 number, without the plus sign.
    country_prefix: Mapped[str] = mapped_column(primary_key=True)
    per_minute_cents: Mapped[int]
    sms_cents: Mapped[int]
    # Applies to calls only.
    free: Mapped[bool]
