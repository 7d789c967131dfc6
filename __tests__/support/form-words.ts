const language = (isKnown, headings, list, band, totals, mean) => {
  const [no, log, seq, tag, species, length, diameter, average, volume, gross, net, remarks] =
    headings.split('|');
  const columns = {no, log, seq, tag, species, length, diameter, average, volume, gross, net};
  return {isKnown, ...columns, remarks, list, band, totals: ['', ...totals.split('|')], mean};
};

/** Model-translated words for forms. `#` stands for a total's count. */
export const LANGUAGES = [
  language(
    true,
    'No|Log No|Seq.|Tag|Species|Length|Diameter|Avg|Volume|Gross|Net|Remarks',
    'Log list',
    'Block',
    'Total|Sum of #|# pcs|Grand total:',
    'Average',
  ),
  language(
    true,
    'No.|No Btg|Urut|Label|Jenis|Pjg|Ø|Rt2|Isi|Kotor|Bersih|Ket',
    'Daftar kayu',
    'Petak',
    'Jumlah|Jml # btg|# batang|J U M L A H',
    'Rata-rata',
  ),
  language(
    true,
    'N°|N° bille|Ordre|Plaquette|Essence|Longueur|Diamètre|Moyen|Volume|Brut|Net|Observations',
    'Bordereau',
    'Lot',
    'Cumul|Soit # billes|Ensemble',
    'Moyenne',
  ),
  language(
    false,
    'Nro|Tukki|Järj.|Lappu|Puulaji|Pituus|Läpimitta|Ka|Tilavuus|Kuorineen|Kuoretta|Huom',
    'Mittauslista',
    'Pino',
    'Yhteensä|Yht. # kpl',
    'Keskiarvo',
  ),
  language(
    false,
    '№|Бирка|п/п|Клеймо|Порода|Довжина|Товщина|Сер.|Об’єм|У корі|Без кори|Прим.',
    'Відомість',
    'Штабель',
    'Разом|Усього # шт',
    'Середнє',
  ),
];
