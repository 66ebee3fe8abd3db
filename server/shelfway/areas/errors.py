from shelfway.core.errors import DomainError


class AreaCycleError(DomainError):
    code = "area_cycle"
    message = "An area cannot be placed inside itself"
    field = "parentId"


class RootAreaError(DomainError):
    code = "root_area"
    message = "All areas cannot be changed or deleted"
