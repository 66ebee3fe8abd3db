"""Hashing takes about 270 ms, so callers run it outside any write transaction."""

import logging

from passlib.context import CryptContext

# passlib 1.7.4 logs a harmless traceback when it reads the version of bcrypt 4.1 or later.
logging.getLogger("passlib").setLevel(logging.ERROR)

# Plain bcrypt ignores everything after byte 72.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    return password_context.verify(password, password_hash)
