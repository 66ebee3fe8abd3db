"""Translations of the headers and fixed values of CSV exports, keyed by their English text."""

from typing import Literal

Locale = Literal["en", "hi"]

HINDI_TEXTS = {
    # Headers
    "Active shops": "सक्रिय दुकानें",
    "Area": "इलाका",
    "Brand": "ब्रांड",
    "Brand coverage (%)": "ब्रांड कवरेज (%)",
    "Category": "श्रेणी",
    "Company": "कंपनी",
    "Compliance (%)": "सही विज़िट (%)",
    "Compliant visits": "सही विज़िट",
    "Counted in sales": "बिक्री में शामिल",
    "Coverage (%)": "कवरेज (%)",
    "Covered shops": "कवर हुई दुकानें",
    "Distributor": "डिस्ट्रीब्यूटर",
    "Fill rate (%)": "पूर्ति दर (%)",
    "Free units": "मुफ़्त नग",
    "Full cases": "पूरी पेटियाँ",
    "Last order": "आखिरी ऑर्डर",
    "Loose units": "खुले नग",
    "Order value ({currency})": "ऑर्डर मूल्य ({currency})",
    "Orders": "ऑर्डर",
    "Own brand": "आपका ब्रांड",
    "Paid units": "बिल के नग",
    "Phone": "फ़ोन",
    "Planned stops": "तय स्टॉप",
    "Planned stops visited": "पूरे हुए तय स्टॉप",
    "Planned stops visited (%)": "पूरे हुए तय स्टॉप (%)",
    "Product": "प्रोडक्ट",
    "Salesperson": "सेल्सपर्सन",
    "Shop": "दुकान",
    "Shops not covered": "छूटी हुई दुकानें",
    "Status": "स्थिति",
    "Surveys": "सर्वे",
    "Surveys listing the brand": "ब्रांड वाले सर्वे",
    "Surveys with the largest shelf share": "टॉप शेल्फ़ वाले सर्वे",
    "Top-shelf share (%)": "टॉप शेल्फ़ (%)",
    "Total units": "कुल नग",
    "Unit": "इकाई",
    "Units": "नग",
    "Units delivered": "पहुँचे नग",
    "Units ordered (completed orders)": "मँगाए नग (पूरे हुए ऑर्डर)",
    "Visits": "विज़िट",
    # Order statuses
    "Accepted": "स्वीकार",
    "Cancelled": "रद्द",
    "Delivered": "पहुँच गया",
    "Dispatched": "रवाना",
    "Nothing delivered": "कुछ नहीं पहुँचा",
    "Partially delivered": "कुछ पहुँचा",
    "Rejected": "अस्वीकार",
    "Submitted": "भेजा गया",
    # Shop categories
    "bakery": "बेकरी",
    "grocery": "किराना",
    "hardware": "हार्डवेयर",
    "kiosk": "गुमटी",
    "other": "अन्य",
    "pharmacy": "दवा दुकान",
    "supermarket": "सुपरमार्केट",
    # Product units
    "bag": "बोरी",
    "bottle": "बोतल",
    "box": "डिब्बा",
    "can": "कैन",
    "jar": "जार",
    "kg": "किलो",
    "litre": "लीटर",
    "packet": "पैकेट",
    "piece": "नग",
    # Other values
    "All areas": "सभी इलाके",
    "No": "नहीं",
    "Ordered by retailers": "रिटेलरों के अपने ऑर्डर",
    "Yes": "हाँ",
}


def translate_text(text: str, locale: Locale) -> str:
    """Return `text` itself if it has no translation, as an imported unit or category may not."""
    return HINDI_TEXTS.get(text, text) if locale == "hi" else text
