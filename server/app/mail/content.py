from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from email import policy
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

IMAGE_CONTENT_ID = "image@lintel"
# Seven-bit transfer encodings pass through any relay.
MESSAGE_POLICY = policy.SMTP.clone(cte_type="7bit")

templates = Environment(
    loader=PackageLoader("app.mail"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class InlineImage:
    png: bytes
    alt_text: str


@dataclass(frozen=True)
class Attachment:
    filename: str
    media_type: str
    content: bytes
    # Content-Type parameters, such as a calendar's `method`.
    parameters: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class MailContent:
    """The parts of an e-mail in display order. Every string is plain text."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    image: InlineImage | None = None
    code: str | None = None
    # Labelled values. A row without a value is omitted.
    rows: Mapping[str, str | None] = field(default_factory=dict)
    footer: str | None = None
    attachments: Sequence[Attachment] = ()


def build_message(content: MailContent) -> EmailMessage:
    text = templates.get_template("message.txt.jinja").render(content=content)
    html = templates.get_template("message.html.jinja").render(
        content=content, image_content_id=IMAGE_CONTENT_ID
    )
    html_part = EmailMessage(MESSAGE_POLICY)
    html_part.set_content(html, subtype="html")
    if content.image:
        html_part.add_related(content.image.png, "image", "png", cid=f"<{IMAGE_CONTENT_ID}>")

    message = EmailMessage(MESSAGE_POLICY)
    # "=?" would start an RFC 2047 encoded word, which can decode to a line break.
    message["Subject"] = " ".join(content.subject.split()).replace("=?", "= ?")
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text)
    message.make_alternative()
    message.attach(html_part)
    for attachment in content.attachments:
        message.add_attachment(
            attachment.content,
            *attachment.media_type.split("/"),
            filename=attachment.filename,
            params=attachment.parameters,
        )
    return message
