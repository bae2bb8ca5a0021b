from koridor.announcements.models import Announcement, AnnouncementRecipient
from koridor.core.personal_data import FACILITY_ID, PersonalData, Section, TextSource

PERSONAL_DATA = PersonalData(
    sections={
        "writtenAnnouncements": Section(Announcement.author_id),
        "receivedAnnouncements": Section(AnnouncementRecipient.staff_id),
    },
    # An admin may have corrected anyone's announcement.
    text_sources=[
        TextSource(
            Announcement.facility_id == FACILITY_ID,
            [Announcement.title, Announcement.encrypted_body],
        )
    ],
    impersonal_columns=[Announcement.roles],
)
