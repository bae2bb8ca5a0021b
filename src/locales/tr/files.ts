import type * as en from "@/locales/en/files";

export const files: typeof en.files = {
  addPhoto: "Fotoğraf ekle",
  attach: "Dosya ekle",
  file: "Dosya",
  photo: "Fotoğraf",
  share: "Paylaş",
  sources: { camera: "Fotoğraf çek", library: "Galeriden seç", documents: "Dosya seç" },
  sizeLimit: "En fazla 20 MB",
  privacyReminder: "Hastaların yüzünü, adını ve kayıtlarını paylaşmayın.",
  tooMany_one: "Sınıra ulaşıldığı için yalnızca ilk seçtiğiniz eklendi.",
  tooMany_other: "Sınıra ulaşıldığı için yalnızca ilk {{count}} tanesi eklendi.",
  cameraDeniedTitle: "Kamera izni kapalı",
  cameraDeniedMessage:
    "Fotoğraf çekmek için telefonunuzun ayarlarından Koridor'a kamera izni verin. Fotoğraf eklemeden de devam edebilirsiniz.",
  openSettings: "Ayarları aç",
  notNow: "Şimdi değil",
  preparing: "Hazırlanıyor",
  uploading: "Gönderiliyor",
  photoUnavailable: "Fotoğraf yüklenemedi",
  originalNeedsConnection: "Fotoğrafın tam boyutu bağlantı gelince yüklenecek.",
  previousPhoto: "Önceki fotoğraf",
  nextPhoto: "Sonraki fotoğraf",
};

export const filesErrors: typeof en.filesErrors = {
  local_file_unreadable:
    "Telefon bu dosyayı okuyamadı. Diğer uygulamaları kapatıp yeniden deneyin.",
  file_empty: "Bu dosya boş. Başka bir dosya seçin.",
  file_not_uploaded: "Ek sunucuya ulaşmadı. Yeniden ekleyin.",
  file_store_unavailable: "Sunucu şu anda dosyalara erişemiyor. Biraz sonra tekrar deneyin.",
  file_too_large: "Bu dosya 20 MB'tan büyük. Daha küçük bir dosya seçin.",
  file_unreadable: "Bu dosya bozulmuş, açılamıyor. Gönderenden yeniden göndermesini isteyin.",
  upload_timeout: "Yükleme yarıda kaldı. Bağlantınızı kontrol edip tekrar deneyin.",
  image_too_large: "Bu fotoğrafın çözünürlüğü çok yüksek. Daha küçük bir fotoğraf seçin.",
  image_unreadable: "Bu fotoğraf okunamadı. Başka bir fotoğraf seçin.",
};
