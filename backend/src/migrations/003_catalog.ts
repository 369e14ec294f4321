import { foldName } from '@qist/rules'
import { type QueryExecutorProvider, sql } from 'kysely'

// Model-compiled. Each entry is `English name|Arabic name|other spellings...`.
const STARTING_CATALOG = [
  {
    make: 'Toyota|تويوتا|تايوتا|تيوتا',
    models: [
      'Camry|كامري',
      'Corolla|كورولا|كرولا',
      'Land Cruiser|لاند كروزر',
      'Prado|برادو',
      'Hilux|هايلكس|هيلوكس',
      'Yaris|ياريس|يارس',
      'Avalon|افالون|افلون',
      'RAV4|راف فور',
      'Fortuner|فورتشنر',
      'FJ|اف جي',
      'Tundra|تندرا',
    ],
  },
  {
    make: 'Nissan|نيسان',
    models: [
      'Altima|التيما',
      'Patrol|باترول|بترول|فتك',
      'Sunny|صني',
      'Maxima|مكسيما|ماكسيما',
      'Tiida|تيدا',
      'Xterra|اكستيرا',
      'X-Trail|اكستريل',
      'Sentra|سنترا',
      'Kicks|كيكس',
    ],
  },
  { make: 'Lexus|لكزس|لكسز', models: ['ES', 'IS', 'LS', 'LX', 'RX', 'GX'] },
  {
    make: 'Hyundai|هيونداي|هونداي',
    models: ['Elantra|النترا', 'Sonata|سوناتا', 'Accent|اكسنت', 'Tucson|توسان', 'Santa Fe|سنتافي', 'Creta|كريتا'],
  },
  { make: 'Kia|كيا', models: ['Sportage|سبورتاج', 'Cerato|سيراتو', 'Rio|ريو', 'Sorento|سورينتو', 'Pegas|بيجاس', 'K5'] },
  { make: 'Honda|هوندا', models: ['Accord|اكورد', 'Civic|سيفيك', 'City|سيتي', 'CR-V'] },
  {
    make: 'Mitsubishi|ميتسوبيشي|متسوبيشي',
    models: ['Pajero|باجيرو', 'Lancer|لانسر', 'Outlander|اوتلاندر', 'Attrage|اتراج', 'L200'],
  },
  { make: 'Suzuki|سوزوكي|سزوكي', models: ['Swift|سويفت', 'Vitara|فيتارا', 'Jimny|جيمني', 'Dzire|ديزاير'] },
  { make: 'Mazda|مازدا', models: ['3', '6', 'CX-5', 'CX-9'] },
  { make: 'MG|ام جي|إم جي', models: ['5', 'GT', 'ZS', 'RX5'] },
  {
    make: 'Mercedes-Benz|مرسيدس|بنز|Mercedes|Benz|مرسيدس بنز',
    models: ['C-Class|الفئة C|C', 'E-Class|الفئة E|E', 'S-Class|الفئة S|S', 'G-Class|الفئة G|G', 'GLE'],
  },
  { make: 'BMW|بي ام دبليو|بي ام', models: ['3 Series|الفئة 3|3', '5 Series|الفئة 5|5', '7 Series|الفئة 7|7', 'X5'] },
  { make: 'Ford|فورد', models: ['Mustang|موستانج|موستنج', 'Explorer|اكسبلورر', 'Edge|ايدج', 'F-150'] },
  {
    make: 'Chevrolet|شيفروليه|شفروليه|شفر|Chevy',
    models: ['Tahoe|تاهو', 'Malibu|ماليبو', 'Silverado|سلفرادو', 'Captiva|كابتيفا'],
  },
  { make: 'GMC|جي ام سي|جمس', models: ['Yukon|يوكن', 'Sierra|سييرا'] },
  { make: 'Jeep|جيب', models: ['Wrangler|رانجلر', 'Grand Cherokee|جراند شيروكي'] },
  { make: 'Dodge|دودج|دوج', models: ['Charger|تشارجر', 'Challenger|تشالنجر', 'Durango|دورانجو'] },
  { make: 'Land Rover|لاند روفر', models: ['Range Rover|رنج روفر', 'Defender|ديفندر'] },
  {
    make: 'Volkswagen|فولكس واجن|فولكسفاجن|VW',
    models: ['Golf|جولف', 'Passat|باسات', 'Tiguan|تيجوان', 'Touareg|طوارق'],
  },
  { make: 'Infiniti|انفينيتي|انفنتي', models: ['Q50', 'QX60', 'QX80'] },
  { make: 'Isuzu|ايسوزو|اسوزو', models: ['D-Max|ديماكس', 'MU-X'] },
  { make: 'Geely|جيلي', models: ['Coolray|كولراي', 'Emgrand|امجراند', 'Monjaro|مونجارو'] },
  { make: 'Changan|شانجان|تشانجان', models: ['Alsvin|ألسفن', 'Eado|ايدو', 'CS35', 'CS75'] },
  { make: 'Chery|شيري', models: ['Tiggo|تيجو', 'Arrizo|اريزو'] },
  { make: 'Jetour|جيتور', models: ['Dashing|داشينج', 'T2', 'X70'] },
]

const parseEntry = (entry: string): { key: string; name: string; nameAr: string; aliases: string[] } => {
  const [name = '', nameAr = name, ...aliases] = entry.split('|')
  return { key: foldName(name), name, nameAr, aliases }
}

export const up = async (database: QueryExecutorProvider): Promise<void> => {
  for (const entry of STARTING_CATALOG) {
    const make = parseEntry(entry.make)
    const modelRows = entry.models
      .map(parseEntry)
      .map((model) => sql`(${make.key}, ${model.key}, ${model.name}, ${model.nameAr}, ${model.aliases})`)
    await sql`
      insert into makes (key, name, name_ar, aliases)
      values (${make.key}, ${make.name}, ${make.nameAr}, ${make.aliases})
    `.execute(database)
    await sql`
      insert into models (make_key, key, name, name_ar, aliases) values ${sql.join(modelRows)}
    `.execute(database)
  }
}
