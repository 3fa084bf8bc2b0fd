from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from app.core.clock import get_system_time
from app.mail.content import Attachment, InlineImage, MailContent
from app.mail.service import cancel_mail, enqueue_mail
from app.mail.tasks import delete_expired_mail, deliver_mail
from harness.processes import start_worker, wait_until
from harness.samples import build_visit
from harness.smtp_server import SmtpServer
from tests.helpers import run_concurrently


@pytest.fixture
def smtp_server(settings):
    with SmtpServer(settings.smtp_port) as server:
        yield server


@pytest.fixture
def add_mail(runtime, clock):
    def enqueue_sample(recipient="maya@example.com", related_id=None, **parts):
        content = MailContent(**{"subject": "Hello", "heading": "Hi", "paragraphs": []} | parts)
        expires_at = clock.now + timedelta(hours=1)
        with runtime.open_transaction() as session:
            enqueue_mail(
                session, recipient, content, clock.now, expires_at=expires_at, related_id=related_id
            )

    return enqueue_sample


@pytest.fixture
def send_mail(add_mail, runtime, smtp_server):
    def deliver_sample(**parts):
        add_mail(**parts)
        deliver_mail(runtime)
        [message] = smtp_server.messages
        return message

    return deliver_sample


def test_sent_mail_leaves_the_outbox(send_mail, factory):
    message = send_mail()

    assert (message["From"], message["To"]) == ("Lintel <lintel@example.com>", "maya@example.com")
    assert factory.list_outbox_messages() == []


def test_markup_stays_text(send_mail):
    message = send_mail(heading="<b>Tom & Co</b>", rows={"Company": "<img src=x>"})

    html = message.get_body(["html"]).get_content()
    assert "&lt;b&gt;Tom &amp; Co&lt;/b&gt;" in html
    assert "<img" not in html
    assert "<b>Tom & Co</b>" in message.get_body(["plain"]).get_content()


def test_any_script_survives_in_subject_and_body(send_mail):
    text = "অনন্যা চক্রবর্তী, 李雷 and José have arrived at the reception of Harbour House"

    message = send_mail(subject=text, heading=text)

    assert message["Subject"] == text
    assert text in message.get_body(["plain"]).get_content()


@pytest.mark.parametrize(
    "subject", ["Hi\r\nX-Added: yes", "=?utf-8?q?Hi=0D=0AX-Added:_yes?="], ids=["raw", "encoded"]
)
def test_line_break_in_subject_adds_no_header(send_mail, subject):
    assert "X-Added" not in send_mail(subject=subject)


def test_inline_image_and_attachment_arrive(send_mail):
    message = send_mail(
        image=InlineImage(b"png bytes", "QR code"),
        attachments=[Attachment("visit.ics", "text/calendar", b"BEGIN:VCALENDAR")],
    )

    html, image = message.get_body(["related"]).iter_parts()
    assert f'src="cid:{image["Content-ID"].strip("<>")}"' in html.get_content()
    assert image.get_content() == b"png bytes"
    assert [part.get_filename() for part in message.iter_attachments()] == ["visit.ics"]


def test_mail_is_retried_after_an_outage(add_mail, runtime, settings, clock):
    add_mail()
    deliver_mail(runtime)
    clock.advance_time(seconds=5)

    with SmtpServer(settings.smtp_port) as smtp_server:
        deliver_mail(runtime)

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize(("reply", "expected_count"), [("550 No mailbox", 0), ("451 Later", 1)])
def test_only_a_temporary_refusal_is_kept_for_a_retry(
    add_mail, runtime, smtp_server, factory, reply, expected_count
):
    smtp_server.refusals_by_recipient["maya@example.com"] = reply
    add_mail()

    deliver_mail(runtime)

    assert len(factory.list_outbox_messages()) == expected_count


def test_refused_mail_does_not_block_later_mail(add_mail, runtime, smtp_server, clock):
    smtp_server.refusals_by_recipient["full@example.com"] = "452 Mailbox full"
    add_mail("full@example.com")
    clock.advance_time(seconds=1)
    add_mail()

    deliver_mail(runtime)

    assert [message["To"] for message in smtp_server.messages] == ["maya@example.com"]


def test_starttls_setting_never_falls_back_to_clear_text(add_mail, runtime, settings, smtp_server):
    settings.smtp_security = "starttls"
    add_mail()

    deliver_mail(runtime)

    assert smtp_server.messages == []


def test_concurrent_workers_send_each_mail_once(add_mail, runtime, smtp_server):
    recipients = [f"person{index}@example.com" for index in range(8)]
    for recipient in recipients:
        add_mail(recipient)

    run_concurrently(*[partial(deliver_mail, runtime)] * 3)

    assert sorted(message["To"] for message in smtp_server.messages) == recipients


def test_expired_mail_is_deleted_unsent(add_mail, runtime, smtp_server, clock, factory):
    add_mail()
    clock.advance_time(hours=1)

    deliver_mail(runtime)
    delete_expired_mail(runtime)

    assert smtp_server.messages == []
    assert factory.list_outbox_messages() == []


def test_cancellation_deletes_only_related_mail(add_mail, runtime, factory):
    related_id = uuid4()
    add_mail("cancelled@example.com", related_id)
    add_mail()

    with runtime.open_transaction() as session:
        cancel_mail(session, [related_id])

    assert [recipient for recipient, _ in factory.list_outbox_messages()] == ["maya@example.com"]


def test_celery_worker_tells_the_host_that_a_visitor_arrived(
    terminal_client, factory, site, clock, settings, smtp_server, tmp_path
):
    clock.now = get_system_time()
    host = factory.create_employee(site, email="host@example.com")
    terminal_client.post("/visits", json=build_visit(host.id, clock.now)).raise_for_status()

    with start_worker(settings, tmp_path):
        wait_until(lambda: smtp_server.messages)

    [message] = smtp_server.messages
    assert message["To"] == "host@example.com"
    assert "Vera Visitor" in message["Subject"]
