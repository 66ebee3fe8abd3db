def test_response_may_not_be_cached(api):
    assert api.sign_in().get("/me").headers["Cache-Control"] == "no-store"
