from shelfway.core.errors import DomainError


class TopBrandAbsentError(DomainError):
    code = "top_brand_absent"
    message = "The brand with the largest share must be on the shelf"
    field = "topBrand"


class SurveyConvertedError(DomainError):
    code = "survey_converted"
    message = "This shop was already added as a retailer"
