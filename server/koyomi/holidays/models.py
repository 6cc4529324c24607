import datetime

from sqlalchemy.orm import Mapped, mapped_column

from koyomi.database import Model


class HolidayCorrection(Model):
    """Overrides the `holidays` package on one date. A null `name` removes the holiday."""

    __tablename__ = "holiday_corrections"

    country: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    english_name: Mapped[str | None]
