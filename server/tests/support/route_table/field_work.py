from tests.support.field import build_survey
from tests.support.route_table.example import Example

QUEUED = {"clientId": "{new_id}"}
SHOP = {"retailerId": "{retailer_id}"}
CHECK_IN = {"checkInAt": "{now}", "checkInLat": 13, "checkInLng": 77, "routeId": "{route_id}"}
CHECK_OUT = {"visitClientId": "{visit_client_id}", "checkOutAt": "{now}", "outcome": "ordered"}
CONVERSION = {
    "surveyClientId": "{survey_client_id}",
    "ownerName": "Shop Owner",
    "phone": "9845000001",
    "areaId": "{area_id}",
    "distributorIds": ["{distributor_id}"],
}
PING = {"at": "{now}", "lat": 13, "lng": 77, "accuracyM": 10, "activity": "travel"}

FIELD_WORK_EXAMPLES = [
    Example("GET /sales-day", "sales"),
    Example("GET /sales-day/retailers", "sales"),
    Example("GET /visits", "admin sales"),
    Example("GET /visits", "admin sales", params=SHOP | {"salesUserId": "{sales_user_id}"}),
    Example("POST /visits", "sales", QUEUED | SHOP | CHECK_IN),
    Example("POST /visits/check-outs", "sales", QUEUED | CHECK_OUT),
    Example(
        "POST /visits/skips", "sales", QUEUED | SHOP | {"skippedAt": "{now}", "reason": "Shut"}
    ),
    Example("GET /visits/{visit_id}", "admin sales"),
    Example(
        "POST /photos",
        "sales",
        form=QUEUED | {"subjectType": "visit", "subjectClientId": "{visit_client_id}"},
    ),
    Example("POST /workdays", "sales", QUEUED | {"startedAt": "{now}"}),
    Example(
        "POST /workdays/ends",
        "sales",
        QUEUED | {"workdayClientId": "{workday_client_id}", "endedAt": "{now}"},
    ),
    Example("GET /surveys", "admin scout"),
    Example("POST /surveys", "scout", build_survey(**QUEUED)),
    Example("POST /surveys/conversions", "scout", QUEUED | CONVERSION),
    Example("GET /surveys/reference", "scout", params={"lat": 12.97, "lng": 77.59}),
    Example("GET /surveys/{survey_id}", "admin scout"),
    Example("POST /pings", "sales delivery", {"pings": [PING]}),
    Example("GET /team", "admin distributor"),
    Example(
        "GET /team/{membership_id}/day",
        "admin distributor",
        path={"membership_id": "{field_member_id}"},
    ),
]
