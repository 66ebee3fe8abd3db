from uuid import UUID

from shelfway.core.schemas import ApiModel, Name


class AreaCreate(ApiModel):
    name: Name
    parent_id: UUID | None = None


class AreaUpdate(ApiModel):
    name: Name | None = None
    parent_id: UUID | None = None


class AreaRead(ApiModel):
    id: UUID
    company_id: UUID
    name: str
    parent_id: UUID | None
    parent_name: str | None


class AreaReference(ApiModel):
    id: UUID
    name: str
