from fastapi import APIRouter

from shelfway.notifications import models  # noqa: F401

router = APIRouter(prefix="/notifications", tags=["notifications"])
