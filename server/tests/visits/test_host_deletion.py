import pytest


@pytest.mark.usefixtures("visit", "invitation")
def test_deleting_the_host_cancels_unsent_mail(admin_client, factory, host):
    assert len(factory.list_outbox_messages()) == 2

    admin_client.delete(f"/employees/{host.id}")

    assert factory.list_outbox_messages() == []
