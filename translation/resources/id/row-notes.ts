export const rowNotes = {
  rowNote: {
    'total-row': 'Baris jumlah, bukan kayu.',
    'summary-row': 'Rekap, harga, atau nomor halaman, bukan kayu.',
    'heading-row': 'Judul, bukan kayu.',
    'text-row': 'Judul atau catatan, bukan kayu.',
    uncalculated: 'Ada rumus tanpa hasil. Buka file di spreadsheet, lalu simpan lagi.',
    'log-unlike-others': 'Nomor ini berbeda dari yang lain. Pastikan ini memang kayu.',
    'column-numbers': 'Nomor urut kolom, bukan kayu.',
    'extra-cells':
      'Sel lebih banyak daripada judul kolom. Beri tanda petik pada nilai berkoma, atau simpan sebagai XLSX.',
    'log-missing': 'Tidak ada nomor kayu di baris ini.',
    'log-too-long': 'Nomor kayu lebih dari 100 karakter.',
    'log-garbled':
      'Ada karakter tak terbaca pada nomor kayu. Simpan file sebagai CSV UTF-8 atau XLSX.',
    'log-changed':
      'Spreadsheet telah mengubah nomor kayu ini. Format kolom sebagai teks, lalu ketik ulang.',
    'volume-missing': 'Tidak ada volume di baris ini.',
    'volume-unreadable': 'Volume bukan angka 0 atau lebih, seperti 1.25 atau 1,25.',
    'volume-too-large': 'Volume lebih dari 1.000.000 m³.',
    'date-missing': 'Tidak ada tanggal di baris ini.',
    'date-unreadable':
      'Tanggal tidak terbaca. Tulis sebagai tahun-bulan-hari, misalnya 2027-01-31.',
    'date-ambiguous':
      'Spreadsheet mengubah tulisan tanggal, sehingga hari dan bulan tidak dapat dibedakan. Gunakan ekspor aslinya.',
    'name-missing':
      'Ada nama yang kosong. Catatan muat memerlukan rute, sopir, nakhoda, dan alat angkut.',
    'name-too-long': 'Ada nama yang lebih dari 60 karakter.',
    'name-garbled':
      'Ada nama dengan karakter yang tidak terbaca. Simpan file sebagai CSV UTF-8 atau XLSX.',
    'name-changed': 'Spreadsheet mengubah sebuah nama menjadi tanggal. Gunakan ekspor aslinya.',
    'volume-zero': 'Volumenya 0.',
    'volume-large': 'Volume lebih dari 100 m³. Periksa tanda desimalnya.',
    'log-without-digit':
      'Tidak seperti yang lain, nomor ini tanpa angka. Pastikan ini memang kayu.',
    'species-garbled':
      'Ada karakter tak terbaca pada jenis, jadi dikosongkan. Simpan file sebagai CSV UTF-8 atau XLSX.',
    'length-unreadable': 'Panjang bukan angka, jadi dikosongkan.',
    'diameter-unreadable': 'Diameter bukan angka, jadi dikosongkan.',
    'may-hide-rows':
      'Tanda petik (") menyatukan beberapa baris di sini. Pastikan tidak ada kayu yang tersembunyi.',
    'carried-row': 'Jumlah pindahan antarhalaman, bukan kayu.',
    outside: 'Mirip data kayu, tetapi berada di luar tabel.',
    'struck-out': 'Nomornya dicoret.',
    'log-zero': 'Nomor kayunya 0. Periksa apakah nomornya terlewat.',
    'log-like-date': 'Nomor ini mirip tanggal. Mungkin diubah oleh spreadsheet.',
    'log-like-total':
      'Volumenya sama dengan jumlah kayu di dekatnya. Pastikan ini bukan baris jumlah.',
  },
};
