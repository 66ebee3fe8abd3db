from shelfway.core.errors import DomainError


class InvalidImageError(DomainError):
    code = "invalid_image"
    message = "Choose a JPEG, PNG or WebP photo"
    field = "file"


class PhotoTooLargeError(DomainError):
    status_code = 413
    code = "photo_too_large"
    message = "This photo is too large. Choose a smaller one"
    field = "file"


class PhotoLockedError(DomainError):
    code = "photo_locked"
    message = "This photo is kept as proof and cannot be changed"
