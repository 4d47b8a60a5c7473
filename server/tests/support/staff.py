"""Arranges and reads attendance, locations and compensation."""

POSITION = {"latitude": 51.4501, "longitude": -2.5987}


def record_shift(client, start_time, end_time, **clock_in_fields):
    client.post("/attendance/clock-in", occurredAt=start_time, **clock_in_fields)
    return client.post("/attendance/clock-out", occurredAt=end_time)


def build_ping(recorded_at, **fields):
    return {"recordedAt": recorded_at, **POSITION, "accuracy": 12.0, **fields}


def build_compensation(member, entry_type, amount, **fields):
    required_fields = {"memberId": member.member_id, "type": entry_type, "amount": amount}
    return {**required_fields, "date": "2027-03-15", **fields}


def record_compensation(client, member, entry_type, amount, **fields):
    return client.post("/compensation", **build_compensation(member, entry_type, amount, **fields))


def list_dated_amounts(client, member):
    """Return (date, amount) of the member's compensation entries, oldest first."""
    entries = client.list_items("/compensation", memberId=member.member_id)
    return [(entry["date"], entry["amount"]) for entry in reversed(entries)]


def get_compensation_balance(client, member):
    return client.get(f"/members/{member.member_id}")["balance"]
