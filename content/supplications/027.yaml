id: 27
order: 27
topic: guidance
title:
  ar: الخشية والطاعة واليقين
  fr: Crainte, obéissance, certitude
source:
  book_number: 834
  narrator:
    ar: عبد الله بن عمر
    fr: Abdallah ibn Omar
  collections:
    tirmidhi: 3502
  grade: hasan
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - اقْسِمْ: accorde une part
      - لَنَا: à nous
      - مِنْ: de
      - خَشْيَتِكَ: la crainte de Toi
    fr: Ô Allah, accorde-nous une part de crainte envers Toi
  - words:
      - مَا: ce par quoi
      - تَحُولُ: Tu fais obstacle
      - بِهِ: par cela
      - بَيْنَنَا: entre nous
      - وَبَيْنَ: et entre
      - مَعَاصِيكَ،: les désobéissances envers Toi
    fr: par laquelle Tu nous empêches de Te désobéir,
  - words:
      - وَمِنْ: et de
      - طَاعَتِكَ: l’obéissance envers Toi
      - مَا: ce par quoi
      - تُبَلِّغُنَا: Tu nous fais atteindre
      - بِهِ: par cela
      - جَنَّتَكَ،: Ton Paradis
    fr: >-
      une part d’obéissance envers Toi par laquelle Tu nous mènes à Ton Paradis,
  - words:
      - وَمِنَ: et de
      - الْيَقِينِ: la certitude
    fr: et une part de certitude
  - words:
      - مَا: ce par quoi
      - تُهَوِّنُ: Tu allèges
      - بِهِ: par cela
      - عَلَيْنَا: pour nous
      - مَصَائِبَ: les malheurs
      - الدُّنْيَا.: d’ici-bas
    fr: par laquelle Tu nous allèges les malheurs d’ici-bas.
  - words:
      - اللَّهُمَّ: Ô Allah
      - مَتِّعْنَا: laisse-nous profiter
      - بِأَسْمَاعِنَا: de notre ouïe
      - وَأَبْصَارِنَا: et de notre vue
      - وَقُوَّتِنَا: et de notre force
      - مَا: tant que
      - أَحْيَيْتَنَا،: Tu nous fais vivre
    fr: >-
      Ô Allah, laisse-nous profiter de notre ouïe, de notre vue et de notre force tant que Tu nous
      gardes en vie,
  - words:
      - وَاجْعَلْهُ: et fais de cela
      - الْوَارِثَ: l’héritier
      - مِنَّا،: de nous
    fr: et fais qu’elles nous restent jusqu’à la fin.
  - words:
      - وَاجْعَلْ: et fais porter
      - ثَأْرَنَا: notre revanche
      - عَلَى: sur
      - مَنْ: celui qui
      - ظَلَمَنَا،: nous a fait du tort
    fr: Fais porter notre revanche sur ceux qui nous ont fait du tort,
  - words:
      - وَانْصُرْنَا: et secours-nous
      - عَلَى: contre
      - مَنْ: celui qui
      - عَادَانَا،: nous est hostile
    fr: et secours-nous contre ceux qui nous sont hostiles.
  - words:
      - وَلَا: et ne… pas
      - تَجْعَلْ: place
      - مُصِيبَتَنَا: notre malheur
      - فِي: dans
      - دِينِنَا،: notre religion
    fr: Fais que notre malheur ne touche pas notre religion,
  - words:
      - وَلَا: et ne… pas
      - تَجْعَلِ: fais de
      - الدُّنْيَا: l’ici-bas
      - أَكْبَرَ: le plus grand
      - هَمِّنَا،: de nos soucis
    fr: ne fais pas de l’ici-bas notre plus grand souci
  - words:
      - وَلَا: ni
      - مَبْلَغَ: la limite
      - عِلْمِنَا،: de notre savoir
    fr: ni la limite de notre savoir,
  - words:
      - وَلَا: et ne… pas
      - تُسَلِّطْ: donne pouvoir
      - عَلَيْنَا: sur nous
      - مَنْ: à celui qui
      - لَا: ne… pas
      - يَرْحَمُنَا: a pitié de nous
    fr: et ne donne pas pouvoir sur nous à qui n’a pas pitié de nous.
explanation:
  ar: >-
    أخبر ابن عمر رضي الله عنهما أن النبي ﷺ قلّما كان يقوم من مجلس حتى يدعو بهذه الدعوات. تبدأ بثلاثة
    مطالب لكل منها ثمرته: خشية تحجز عن المعصية، وطاعة توصل إلى الجنة، ويقين تخفّ معه المصائب. ثم
    يسأل الداعي بقاء سمعه وبصره وقوته ما عاش، والنصر على من ظلمه وعاداه. وفي آخرها يسأل أن يَسلَم له
    دينه إذا أُصيب في غيره، وألّا تستولي الدنيا على همّه وعلمه، وألّا يتسلط عليه من لا يرحمه. وقد
    جاءت كلها بصيغة الجمع، فيدخل فيها الداعي ومن معه.
  fr: >-
    Ibn Omar rapporte que le Prophète ﷺ quittait rarement une assemblée sans avoir prononcé ces
    invocations. Elles s’ouvrent sur trois demandes, chacune avec son fruit : une crainte qui
    retient de pécher, une obéissance qui conduit au Paradis et une certitude qui rend les malheurs
    plus légers. On demande ensuite de garder l’ouïe, la vue et la force toute sa vie, et d’être
    secouru face à l’injustice et à l’hostilité. On demande enfin que la religion reste sauve quoi
    qu’il arrive, que l’ici-bas n’occupe pas toutes nos pensées et que nul être sans pitié ne nous
    domine. Tout y est dit au pluriel, si bien que l’on prie aussi pour ceux qui nous entourent.
glossary:
  - term: اقْسِمْ
    ar: اجعل لنا قِسْمًا، أي نصيبًا، وليس من القَسَم بمعنى اليمين.
    fr: >-
      « Donne en partage » : le verbe évoque la part attribuée à chacun, et non le serment.
  - term: تَحُولُ
    ar: "تحجز وتمنع؛ يقال: حال بين الشيئين إذا فصل بينهما."
    fr: S’interposer entre deux choses, comme une barrière.
  - term: الْيَقِينِ
    ar: الإيمان الراسخ الذي لا شك معه، ومنه الثقة بقضاء الله وحكمته.
    fr: >-
      Une foi que le doute n’ébranle pas, et qui fait confiance au décret d’Allah.
  - term: الْوَارِثَ
    ar: >-
      الباقي؛ أي أبقِ هذه الحواس والقوة سليمة إلى الموت، كما يبقى الوارث بعد مورِّثه.
    fr: >-
      Littéralement « l’héritier », celui qui reste en dernier : que ces facultés demeurent intactes
      jusqu’à la mort.
  - term: ثَأْرَنَا
    ar: طلبنا لحقنا؛ أي اجعله مقصورًا على الظالم فلا نتعدى إلى غيره.
    fr: >-
      La réparation que l’on réclame : qu’elle ne vise que l’auteur du tort, jamais un innocent.
  - term: مَبْلَغَ عِلْمِنَا
    ar: غايته ومنتهاه، بحيث لا نعلم إلا أمور الدنيا ولا نفكر إلا فيها.
    fr: >-
      Le point où s’arrête notre savoir, si nous ne connaissions que les affaires d’ici-bas.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_522/52204.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
