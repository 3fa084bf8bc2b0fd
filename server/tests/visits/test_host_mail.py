from app.mail.models import OutboxMail
from tests.visits.actions import check_out_visit


def test_host_is_told_who_has_arrived(visit, factory):
    [(recipient, message)] = factory.list_outbox_messages()

    assert recipient == "amara@example.com"
    assert message["Subject"] == "Lena Fischer is here to see you"
    assert "Monday 2 March 2026, 09:00 (GMT)" in message.get_body(["plain"]).get_content()


def test_name_stays_text_in_headers_and_html(create_visit, factory):
    create_visit(visitor={"name": "<b>王</b>\r\nBcc: eve@example.com"})

    [(_, message)] = factory.list_outbox_messages()
    assert message["Subject"] == "<b>王</b> Bcc: eve@example.com is here to see you"
    assert message["Bcc"] is None
    assert "&lt;b&gt;王&lt;/b&gt;" in message.get_body(["html"]).get_content()


def test_host_without_an_address_gets_no_mail(create_visit, employee, factory):
    create_visit(hostEmployeeId=str(employee.id))

    assert factory.list_outbox_messages() == []


def test_server_without_smtp_stores_no_mail(create_visit, settings, factory):
    settings.smtp_host = None

    create_visit()

    assert factory.list_outbox_messages() == []


def test_visit_that_syncs_after_its_expiry_sends_nothing(create_visit, factory):
    create_visit(code="HAR4827-B", checkInAt="2026-03-01T10:00:00Z")

    assert factory.list_outbox_messages() == []


def test_visit_that_syncs_after_its_checkout_sends_nothing(
    create_visit, terminal_client, factory, clock
):
    visit = create_visit(code="HAR4827-B", checkInAt="2026-03-02T08:00:00Z")
    clock.advance_time(seconds=30)
    assert [mail.next_attempt_at > clock.now for mail in factory.list_rows(OutboxMail)] == [True]

    check_out_visit(terminal_client, visit, "2026-03-02T08:30:00Z")

    assert factory.list_outbox_messages() == []
