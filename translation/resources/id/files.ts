export const files = {
  fileError: {
    unreadable: 'File tidak dapat dibaca',
    password:
      'File diproteksi, meskipun Excel tidak meminta kata sandi. Minta salinan tanpa proteksi, atau simpan lembarnya sebagai CSV UTF-8.',
    'web-page':
      'File disimpan sebagai halaman atau arsip web. Buka di Excel, lalu simpan sebagai XLSX.',
    damaged: 'File rusak atau tidak lengkap. Unduh lagi, atau minta salinan baru.',
    'not-a-list': 'Ini bukan daftar CSV, XLS, atau XLSX. Minta dalam bentuk XLSX atau CSV UTF-8.',
    'no-access':
      'File kosong atau tidak dapat dibuka. Jika ada di Google Drive atau sejenisnya, unduh dahulu.',
    'open-quote':
      'Baris {{row}} membuka tanda petik (") yang tidak ditutup. Hapus atau tutup tanda itu.',
    'too-large': 'File terlalu besar',
    size: 'Batasnya 20 MB. Bagi daftar menjadi beberapa file.',
    unpacked: 'Isi file Excel terlalu besar untuk ponsel. Salin daftar ke file Excel baru.',
    'too-many-rows': 'Baris dalam file terlalu banyak',
    rows: 'Batasnya 50.000 baris. Bagi daftar menjadi beberapa file.',
    'too-many-entries': 'Terlalu banyak catatan untuk satu file Excel',
    range: 'Batasnya 10.000. Pilih rentang tanggal yang lebih pendek, atau bagikan per kelompok.',
  },
};
