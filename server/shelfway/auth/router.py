from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from shelfway.auth import accounts, codes, passwords, service
from shelfway.auth.authentication import Caller
from shelfway.auth.dependencies import CallerDependency
from shelfway.auth.errors import (
    WrongCodeError,
    WrongContactCodeError,
    WrongCredentialsError,
    WrongCurrentPasswordError,
)
from shelfway.auth.identifiers import normalize_identifier
from shelfway.auth.models import User
from shelfway.auth.schemas import (
    AccountDeletion,
    CodeRequest,
    ContactCreate,
    Credentials,
    SessionRead,
    UserRead,
    UserUpdate,
)
from shelfway.auth.tokens import encode_token
from shelfway.core.database import Database
from shelfway.core.dependencies import ClientAddress, DatabaseDependency, SettingsDependency
from shelfway.core.queries import assign_attributes
from shelfway.events.publishing import publish_access_change
from shelfway.messaging.messenger import MessengerDependency

router = APIRouter(tags=["auth"])


@router.post("/auth/otp", status_code=202, response_class=Response)
async def request_code(
    body: CodeRequest,
    address: ClientAddress,
    database: DatabaseDependency,
    settings: SettingsDependency,
    messenger: MessengerDependency,
) -> None:
    identifier = normalize_identifier(body.identifier, settings.default_phone_region)
    messenger.check_reachable(identifier)

    def store_code() -> str:
        with database.begin_write() as session:
            return codes.issue_code(session, settings, identifier=identifier, address=address)

    # The code bypasses the outbox, which would store it in clear text.
    code = await run_in_threadpool(store_code)
    await messenger.send_message(
        recipient=identifier,
        subject="Your Shelfway code",
        text=f"{code} is your Shelfway code. It expires in ten minutes. Do not share it.",
    )


@router.post("/auth/login")
def sign_in(
    body: Credentials,
    address: ClientAddress,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> SessionRead:
    identifier = normalize_identifier(body.identifier, settings.default_phone_region)
    with database.begin_write() as session:
        service.record_sign_in_attempt(session, identifier=identifier, address=address)
        user = service.find_user(session, identifier)
        used_code = body.code is not None and codes.consume_code(
            session, settings, identifier=identifier, code=body.code
        )
    password_hash = user.password_hash if user else None
    if not used_code:
        if body.password is None:
            raise WrongCodeError()
        if not passwords.verify_password(body.password, password_hash):
            raise WrongCredentialsError()
    with database.begin_write() as session:
        service.refund_sign_in_attempt(session, identifier=identifier, address=address)
        user = service.get_or_create_user(session, identifier)
        # A change during the slow verification has revoked the sessions of the old password.
        if not used_code and user.password_hash != password_hash:
            raise WrongCredentialsError()
        auth_session = service.create_auth_session(session, user.id, used_code=used_code)
        token = encode_token(settings, auth_session.id)
        return SessionRead(token=token, user=UserRead.model_validate(user))


@router.post("/auth/logout", status_code=204)
def sign_out(caller: CallerDependency, database: DatabaseDependency) -> None:
    with database.begin_write() as session:
        service.revoke_auth_session(session, caller.auth_session_id)
        publish_access_change(session, caller.user_id)


@router.get("/me")
def get_current_user(caller: CallerDependency, database: DatabaseDependency) -> UserRead:
    with database.begin_read() as session:
        return UserRead.model_validate(session.get_one(User, caller.user_id))


@router.patch("/me")
def update_current_user(
    body: UserUpdate, caller: CallerDependency, address: ClientAddress, database: DatabaseDependency
) -> UserRead:
    password_hash = None
    if body.password is not None:
        confirm_identity(database, caller, body.current_password, address)
        password_hash = passwords.hash_password(body.password)
    with database.begin_write() as session:
        user = session.get_one(User, caller.user_id)
        profile = body.model_dump(exclude_none=True, exclude={"password", "current_password"})
        assign_attributes(user, profile)
        if password_hash is not None:
            service.set_password(session, user, password_hash, caller.auth_session_id)
        return UserRead.model_validate(user)


@router.post("/me/contacts")
def add_contact(
    body: ContactCreate,
    caller: CallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> UserRead:
    identifier = normalize_identifier(body.identifier, settings.default_phone_region)
    with database.begin_write() as session:
        if codes.consume_code(session, settings, identifier=identifier, code=body.code):
            user = session.get_one(User, caller.user_id)
            accounts.add_contact(session, user, identifier)
            return UserRead.model_validate(user)
    # Raised after the commit, which counts the failed attempt.
    raise WrongContactCodeError()


@router.post("/me/deletion", status_code=204)
def delete_account(
    body: AccountDeletion,
    caller: CallerDependency,
    address: ClientAddress,
    database: DatabaseDependency,
) -> None:
    confirm_identity(database, caller, body.current_password, address)
    with database.begin_write() as session:
        accounts.delete_account(session, caller.user_id)


def confirm_identity(
    database: Database, caller: Caller, current_password: str | None, address: str
) -> None:
    """Verify `current_password`, which can be None if a code has just proved the contact."""
    with database.begin_write() as session:
        password_hash = session.get_one(User, caller.user_id).password_hash
        if password_hash is None:
            return
        if current_password is None and service.can_reset_password(session, caller.auth_session_id):
            return
        service.record_sign_in_attempt(session, identifier=str(caller.user_id), address=address)
    if not passwords.verify_password(current_password or "", password_hash):
        raise WrongCurrentPasswordError()
    with database.begin_write() as session:
        service.refund_sign_in_attempt(session, identifier=str(caller.user_id), address=address)
