from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


class ApiClient:
    """Calls the API as one member.

    `get`, `post`, `put`, `patch` and `delete` require success and return the JSON body. `send`
    returns the response, for a test that expects a refusal.
    """

    def __init__(self, http, login=None):
        self.http = http
        self.login = login
        self.headers = {"Authorization": f"Bearer {login['token']}"} if login else {}

    @property
    def member_id(self):
        return self.login["member"]["id"]

    @property
    def business_id(self):
        return self.login["business"]["id"]

    @property
    def pos_id(self):
        return self.login["posUnits"][0]["id"]

    @property
    def warehouse_id(self):
        return self.login["posUnits"][0]["warehouseIds"][0]

    def send(self, method, path, /, **fields):
        """Send `fields` as the query of a GET, or else as the JSON body."""
        payload = {"params" if method == "GET" else "json": fields}
        return self.http.request(method, path, headers=self.headers, **payload)

    def require_success(self, method, path, fields):
        response = self.send(method, path, **fields)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    def get(self, path, /, **query):
        return self.require_success("GET", path, query)

    def list_items(self, path, /, **query):
        return self.get(path, **{"limit": 500, **query})["items"]

    def post(self, path, /, **body):
        return self.require_success("POST", path, body)

    def put(self, path, /, **body):
        return self.require_success("PUT", path, body)

    def patch(self, path, /, **body):
        return self.require_success("PATCH", path, body)

    def delete(self, path, /):
        return self.require_success("DELETE", path, {})


def get_error(response):
    """Return (status, code, field) of a refusal."""
    body = response.json()
    return response.status_code, body.get("code"), body.get("details", {}).get("field")


def run_concurrently(*functions):
    """Start each function in its own thread at the same instant, and return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
