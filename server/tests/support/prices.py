def build_override(product, scope, scope_id, **fields):
    defaults = {"price": "9.00", "validFrom": "2027-03-01"}
    return {"productId": product["id"], "scope": scope, "scopeId": scope_id, **defaults, **fields}


def create_override(admin, product, scope, scope_id, **fields):
    return admin.post("/price-overrides", **build_override(product, scope, scope_id, **fields))
