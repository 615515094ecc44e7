def sync_receipt(client, store, receipt):
    return client.post("/entitlement/sync", json={"store": store, "receipt": receipt})


def sync_play_token(client, token):
    return sync_receipt(client, "google_play", token)


def get_error(response):
    return response.status_code, response.json.get("code")


def is_entitled(client):
    return client.get("/entitlement").json["active"]
