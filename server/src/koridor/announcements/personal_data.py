from koridor.announcements.models import (
    Announcement,
    AnnouncementConfirmation,
    AnnouncementRecipient,
    AnnouncementRevision,
)
from koridor.core.personal_data import FACILITY_ID, PersonalData, Section, TextSource

PERSONAL_DATA = PersonalData(
    sections={
        "writtenAnnouncements": Section(Announcement.author_id),
        "correctedAnnouncements": Section(
            Announcement.corrected_by, ("id", "revision", "title", "encrypted_body", "corrected_at")
        ),
        "replacedAnnouncementTexts": Section(AnnouncementRevision.author_id),
        "announcementConfirmations": Section(AnnouncementConfirmation.staff_id),
        "receivedAnnouncements": Section(AnnouncementRecipient.staff_id),
    },
    # An admin may have corrected anyone's announcement.
    text_sources=[
        TextSource(
            Announcement.facility_id == FACILITY_ID,
            [Announcement.title, Announcement.encrypted_body],
        ),
        TextSource(
            AnnouncementRevision.facility_id == FACILITY_ID,
            [AnnouncementRevision.title, AnnouncementRevision.encrypted_body],
        ),
    ],
    impersonal_columns=[Announcement.roles],
)
