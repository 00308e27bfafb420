import type { audit as english } from '../en/audit.ts';

export const audit: typeof english = {
  actions: {
    resident: {
      create: '{{who}} mendaftarkan {{resident}}',
      edit: '{{who}} mengubah butiran {{resident}}',
      away: '{{who}} menandakan {{resident}} keluar sementara',
      return: '{{who}} menandakan {{resident}} sudah kembali',
      correct_absence: '{{who}} membetulkan rekod ketiadaan {{resident}}',
      review: '{{who}} mengesahkan semakan ubat {{resident}}',
    },
    medication: {
      create: '{{who}} memasukkan arahan ubat {{item}} untuk {{resident}}',
      edit: '{{who}} mengubah arahan ubat {{item}} untuk {{resident}}',
      stop: '{{who}} menghentikan {{item}} untuk {{resident}}',
      override:
        '{{who}} mengetepikan amaran alahan {{item}} untuk {{resident}}',
    },
    dose: {
      record: '{{who}} merekodkan dos {{item}} untuk {{resident}}',
      followUp: '{{who}} merekodkan kesan {{item}} pada {{resident}}',
    },
    drugEntry: {
      create:
        '{{who}} membuat catatan dalam daftar {{item}} untuk {{resident}}',
      witness:
        '{{who}} menyaksikan catatan dalam daftar {{item}} untuk {{resident}}',
      dispute:
        '{{who}} mempertikaikan catatan dalam daftar {{item}} untuk {{resident}}',
      strike:
        '{{who}} memotong catatan dalam daftar {{item}} untuk {{resident}}',
      explain:
        '{{who}} menjelaskan percanggahan dalam daftar {{item}} untuk {{resident}}',
    },
    vitals: {
      record: '{{who}} merekodkan tanda vital {{resident}}',
      amend: '{{who}} meminda tanda vital {{resident}}',
      strike: '{{who}} memotong rekod tanda vital {{resident}}',
    },
    notes: {
      record: '{{who}} menulis nota tentang {{resident}}',
      amend: '{{who}} meminda nota tentang {{resident}}',
      strike: '{{who}} memotong nota tentang {{resident}}',
    },
    dailyCare: {
      record: '{{who}} merekodkan jagaan harian {{resident}}',
      amend: '{{who}} meminda rekod jagaan harian {{resident}}',
      strike: '{{who}} memotong rekod jagaan harian {{resident}}',
    },
    careTargets: {
      edit: '{{who}} mengubah sasaran ubah posisi dan cecair {{resident}}',
    },
    carePlan: {
      create: '{{who}} menambah matlamat "{{item}}" untuk {{resident}}',
      edit: '{{who}} mengubah matlamat "{{item}}" untuk {{resident}}',
    },
    careTask: {
      tick: '{{who}} mengemas kini tugasan "{{item}}" untuk {{resident}}',
    },
    handover: {
      give: '{{who}} membuat serah tugas bagi {{item}}',
      acknowledge: '{{who}} mengakui terima serah tugas bagi {{item}}',
    },
    heldWrite: {
      decide: '{{who}} menyemak rekod yang ditinggalkan {{person}}: {{item}}',
    },
    incidents: {
      record: '{{who}} melaporkan insiden yang melibatkan {{resident}}',
      amend: '{{who}} meminda insiden yang melibatkan {{resident}}',
      strike: '{{who}} memotong insiden yang melibatkan {{resident}}',
      followUp: '{{who}} membuat susulan insiden yang melibatkan {{resident}}',
      signOff: '{{who}} mengesahkan insiden yang melibatkan {{resident}}',
      addPhoto:
        '{{who}} menambah gambar pada insiden yang melibatkan {{resident}}',
    },
    alert: {
      acknowledge: '{{who}} mengakui terima makluman tentang {{item}}',
    },
    printout: {
      transfer_sheet:
        '{{who}} mencetak borang pemindahan hospital {{resident}}',
      mar_chart: '{{who}} mencetak carta MAR bulanan bagi {{item}}',
      rounds: '{{who}} mencetak senarai pusingan ubat bagi {{item}}',
      register: '{{who}} mencetak daftar penghuni',
      whole_record: '{{who}} mencetak rekod penuh {{resident}}',
      incident: '{{who}} mencetak laporan insiden yang melibatkan {{resident}}',
    },
    residents: {
      import: '{{who}} mengimport senarai penghuni',
      export: '{{who}} mengeksport senarai penghuni',
    },
    products: {
      import: '{{who}} mengimport senarai produk',
      export: '{{who}} mengeksport senarai produk',
    },
    timesheet: {
      export: '{{who}} mengeksport lembaran masa',
    },
    staff: {
      add: '{{who}} menambah {{person}} sebagai kakitangan',
      edit: '{{who}} mengubah butiran kakitangan {{person}}',
      temporary_password: '{{who}} memberi {{person}} kata laluan sementara',
    },
    invitation: {
      send: '{{who}} menghantar jemputan kepada {{item}}',
      resend: '{{who}} menghantar semula jemputan kepada {{item}}',
      withdraw: '{{who}} menarik balik jemputan kepada {{item}}',
      accept: '{{who}} menerima jemputan dan menyertai pusat',
    },
    payslip: {
      upload: '{{who}} memuat naik slip gaji',
      assign: '{{who}} menetapkan pemilik slip gaji',
      publish: '{{who}} menerbitkan slip gaji',
      withdraw: '{{who}} menarik balik slip gaji',
    },
    attendance: {
      clock_in: '{{who}} mendaftar masuk kerja',
      clock_out: '{{who}} mendaftar keluar kerja',
      add: '{{who}} menambah rekod kehadiran {{person}}',
      correct: '{{who}} membetulkan rekod kehadiran {{person}}',
    },
    shift: {
      place: '{{who}} menjadualkan syif untuk {{person}}',
      edit: '{{who}} mengubah syif {{person}}',
      remove: '{{who}} membuang syif {{person}}',
    },
    roster: {
      copy: '{{who}} menyalin jadual tugas minggu sebelumnya',
      publish: '{{who}} menerbitkan jadual tugas',
      discard: '{{who}} membuang draf jadual tugas',
    },
    presets: {
      edit: '{{who}} mengubah waktu syif',
    },
    request: {
      submit: '{{who}} menghantar permohonan untuk kelulusan',
      decide: '{{who}} memutuskan permohonan {{person}}',
      cancel: '{{who}} membatalkan permohonan',
      withdraw: '{{who}} menarik balik permohonan {{person}}',
    },
    absence: {
      record: '{{who}} merekodkan ketidakhadiran {{person}}',
    },
    leaveBalance: {
      adjust: '{{who}} melaraskan kelayakan cuti {{person}}',
    },
    leavePolicy: {
      edit: '{{who}} mengubah peraturan cuti',
    },
    holidays: {
      edit: '{{who}} mengubah cuti umum',
    },
    product: {
      create: '{{who}} menambah produk {{item}}',
      edit: '{{who}} mengubah produk {{item}}',
    },
    stock: {
      move: '{{who}} merekodkan pergerakan stok {{item}}',
      count: '{{who}} mengira stok {{item}}',
    },
    enquiry: {
      create: '{{who}} mencatat pertanyaan daripada {{item}}',
      edit: '{{who}} mengemas kini pertanyaan daripada {{item}}',
    },
    channel: {
      create: '{{who}} membuka saluran {{item}}',
      rename: '{{who}} menamakan semula saluran',
    },
    centre: {
      create: '{{who}} membuka {{item}}',
      edit: '{{who}} mengubah butiran {{item}}',
    },
  },
};
