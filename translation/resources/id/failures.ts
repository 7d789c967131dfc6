export const failures = {
  failure: {
    'cannot-open': 'Data tersimpan tidak dapat dibuka',
    'cannot-open-hint': 'Tidak ada yang dihapus. Coba lagi, atau buka ulang aplikasi.',
    'newer-than-app': 'Data tersimpan berasal dari versi yang lebih baru',
    'newer-than-app-hint': 'Tidak ada yang dihapus. Perbarui aplikasi tanpa menghapusnya.',
    'open-elsewhere': 'Aplikasi sedang terbuka di tab lain',
    'open-elsewhere-hint': 'Tutup tab itu, lalu coba lagi.',
    'storage-full': 'Penyimpanan penuh',
    'storage-full-hint': 'Tidak ada yang dihapus. Kosongkan penyimpanan, lalu coba lagi.',
    damaged: 'Data tersimpan rusak',
    'damaged-hint':
      'Aplikasi berhenti mencatat, agar tidak ada lagi yang hilang atau salah hitung.',
    unexpected: 'Terjadi kesalahan',
    'unexpected-hint': 'Semua yang sudah dikonfirmasi tetap tersimpan.',
    details: 'Rincian',
    read: 'Data tersimpan tidak dapat dibaca.',
    checking: 'Memeriksa data tersimpan…',
  },
  rescue: {
    readable_one: '{{count}} catatan muat masih dapat dibaca.',
    readable_other: '{{count}} catatan muat masih dapat dibaca.',
    none: 'Tidak ada catatan muat yang dapat dibaca.',
    incomplete: '{{count}} di antaranya tanpa volume atau nama.',
    compare: 'Mungkin ada yang hilang, jadi bandingkan dengan rekap terakhir Anda.',
    saveEntries: 'Simpan catatan muat',
    saveFile: 'Simpan salinan file',
    fileHint: 'Teknisi mungkin dapat memulihkan lebih banyak dari file itu sendiri.',
    fresh: 'Mulai dari awal',
    freshHint:
      'Simpan dulu yang masih bisa disimpan, lalu mulai dari awal. Setelah itu impor daftar kayu, kemudian catatan muat yang tadi disimpan.',
    freshBody:
      'Ini menghapus data tersimpan beserta semua kayu, catatan muat, dan nama. Hanya yang sudah Anda simpan yang tersisa. Tindakan ini tidak dapat dibatalkan.',
    readableOf: '{{count, number}} dari {{all, number}} catatan muat masih dapat dibaca.',
  },
  writeError: {
    'already-loaded': 'Kayu {{logNumber}} sudah dimuat pada {{date}}, {{unit}}',
    'log-not-found': 'Kayu tidak ditemukan',
    'entry-not-found': 'Catatan muat ini sudah dihapus.',
    'no-logs':
      'Daftar ini tidak memiliki baris yang valid, jadi tidak ada yang diimpor atau dihapus.',
    'name-invalid': 'Nama harus 1 sampai 60 karakter.',
    'name-taken': 'Nama itu sudah ada di daftar ini.',
    'party-in-use':
      'Nama ini tidak dapat dihapus karena dipakai oleh catatan muat. Anda dapat mengubah namanya.',
    'disk-full': 'Tidak tersimpan: penyimpanan penuh. Kosongkan ruang, lalu coba lagi.',
    failed: 'Gagal menyimpan. Tidak ada yang berubah, silakan coba lagi.',
  },
};
