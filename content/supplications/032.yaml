id: 32
order: 32
topic: prayer
title:
  ar: الاستعاذة برضا الله من سخطه
  fr: Refuge dans l’agrément d’Allah
source:
  book_number: 1430
  narrator:
    ar: عائشة
    fr: Aïcha
  collections:
    muslim: 486
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِرِضَاكَ: dans Ton agrément
      - مِنْ: contre
      - سَخَطِكَ،: Ta colère
    fr: Ô Allah, je cherche refuge dans Ton agrément contre Ta colère,
  - words:
      - وَبِمُعَافَاتِكَ: et dans Ta clémence
      - مِنْ: contre
      - عُقُوبَتِكَ،: Ta punition
    fr: et dans Ta clémence contre Ta punition,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْكَ،: contre Toi
    fr: et je cherche refuge auprès de Toi contre Toi-même.
  - words:
      - لَا: ne… pas
      - أُحْصِي: je peux épuiser
      - ثَنَاءً: l’éloge
      - عَلَيْكَ،: de Toi
    fr: "Je ne saurais faire tout Ton éloge :"
  - words:
      - أَنْتَ: Tu es
      - كَمَا: tel que
      - أَثْنَيْتَ: Tu as fait l’éloge
      - عَلَى: de
      - نَفْسِكَ: Toi-même
    fr: Tu es tel que Tu T’es loué Toi-même.
explanation:
  ar: >-
    افتقدت عائشة رضي الله عنها النبي ﷺ ذات ليلة، فوقعت يدها على باطن قدميه وهما منصوبتان في سجوده،
    وسمعته يقول هذه الكلمات. يستعيذ الداعي فيها برضا الله من سخطه، وبمعافاته من عقوبته، ثم يستعيذ به
    منه، إذ لا يُجير من الله أحد سواه. ويختم بالاعتراف بأنه مهما أثنى على ربه فلن يوفّيه حقه، فلا
    يعلم كمال الله إلا الله.
  fr: >-
    Une nuit, Aïcha chercha le Prophète ﷺ ; sa main rencontra la plante de ses pieds, dressés dans
    la prosternation, et elle l’entendit dire ces mots. On y oppose à la colère d’Allah Son
    agrément, et à Sa punition Sa clémence, puis on se réfugie auprès de Lui contre Lui-même, car
    nul autre ne peut protéger de Lui. L’invocation s’achève sur un aveu : aucune louange humaine
    n’est à Sa mesure, et Lui seul connaît toute Sa perfection.
glossary:
  - term: سَخَطِكَ
    ar: غضبك، وهو ضد الرضا.
    fr: "Le mécontentement, la colère : le contraire de l’agrément."
  - term: وَبِمُعَافَاتِكَ
    ar: بعفوك ودفعك السوء والعذاب عني.
    fr: Le fait qu’Allah épargne Son serviteur et le garde sain et sauf.
  - term: لَا أُحْصِي
    ar: لا أطيق ولا أبلغ النهاية، وأصل الإحصاء استيفاء العدّ.
    fr: >-
      Littéralement « je ne dénombre pas » : je suis incapable d’en venir à bout.
  - term: ثَنَاءً
    ar: مدحًا وذكرًا لصفات الكمال.
    fr: >-
      L’éloge, qui consiste à dire et redire les qualités de celui qu’on loue.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_550/55003.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
