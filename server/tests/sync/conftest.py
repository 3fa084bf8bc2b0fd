import pytest


class Feed:
    """Follows a delta route as a terminal does."""

    def __init__(self, client, url):
        self.client = client
        self.url = url
        self.cursor = None

    def read_page(self):
        params = {"cursor": self.cursor} if self.cursor else {}
        page = self.client.get(self.url, params=params).raise_for_status().json()
        self.cursor = page["nextCursor"]
        return page

    def read_round(self, collection):
        page = self.read_page()
        return page[collection] + (self.read_round(collection) if page["hasMore"] else [])


@pytest.fixture
def kiosk_feed(terminal_client, site):
    return Feed(terminal_client, f"/sites/{site.id}/kiosk-data")


@pytest.fixture
def template_feed(terminal_client, site):
    return Feed(terminal_client, f"/sites/{site.id}/templates")
