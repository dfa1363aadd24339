id: 10
order: 10
topic: refuge
title:
  ar: التعوّذ من شر الفعل والترك
  fr: Mes actes et mes omissions
source:
  book_number: 1477
  narrator:
    ar: عائشة
    fr: Aïcha
  collections:
    muslim: 2716
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
    fr: Ô Allah, je cherche refuge auprès de Toi
  - words:
      - مِنْ: contre
      - شَرِّ: le mal
      - مَا: de ce que
      - عَمِلْتُ،: j’ai fait
    fr: contre le mal de ce que j’ai fait
  - words:
      - وَمِنْ: et contre
      - شَرِّ: le mal
      - مَا: de ce que
      - لَمْ: ne… pas
      - أَعْمَلْ: j’ai fait
    fr: et contre le mal de ce que je n’ai pas fait.
explanation:
  ar: >-
    أخبرت عائشة رضي الله عنها أن النبي ﷺ كان يقول هذه الكلمات في دعائه. شطرها الأول استعاذة من عواقب
    ما سبق من العمل، في الدنيا والآخرة. وشطرها الثاني استعاذة من شر ما لم يقع منه، كذنب قد يأتيه في
    المستقبل أو خير قصّر في فعله. فيلجأ العبد بها إلى ربه في فعله وتركه جميعًا.
  fr: >-
    Aïcha rapporte que le Prophète ﷺ disait ces mots dans ses invocations. La première moitié
    demande d’être protégé des conséquences de ses actes passés, ici-bas et dans l’au-delà. La
    seconde vise ce que l’on n’a pas fait : une faute que l’on pourrait commettre demain, ou un bien
    que l’on a négligé. On remet ainsi à Allah ses omissions autant que ses actes.
glossary:
  - term: أَعُوذُ
    ar: ألتجئ وأعتصم.
    fr: Je me réfugie auprès de Celui qui peut me protéger de ce que je crains.
  - term: شَرِّ مَا عَمِلْتُ
    ar: سوء عاقبة ما اكتسبته من الأعمال.
    fr: Les suites néfastes de mes actes, même celles que je n’avais pas prévues.
  - term: مَا لَمْ أَعْمَلْ
    ar: ما تركته من الخير، أو ما قد أقع فيه من الشر فيما بعد.
    fr: Ce que j’ai omis de faire, ou ce que je n’ai pas encore fait.
