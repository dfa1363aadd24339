id: 9
order: 9
topic: forgiveness
title:
  ar: مغفرة الخطأ والعمد
  fr: Fautes voulues ou non
source:
  book_number: 1476
  narrator:
    ar: أبو موسى الأشعري
    fr: Abu Musa al-Ashari
  collections:
    bukhari: 6398
    muslim: 2719
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - اغْفِرْ: pardonne
      - لِي: à moi
      - خَطِيئَتِي: ma faute
      - وَجَهْلِي،: et mon ignorance
    fr: Ô Allah, pardonne-moi ma faute et mon ignorance,
  - words:
      - وَإِسْرَافِي: et mes excès
      - فِي: dans
      - أَمْرِي،: ma conduite
    fr: les excès de ma conduite
  - words:
      - وَمَا: et ce que
      - أَنْتَ: Toi
      - أَعْلَمُ: Tu connais mieux
      - بِهِ: cela
      - مِنِّي.: que moi
    fr: et ce que Tu connais mieux que moi.
  - words:
      - اللَّهُمَّ: Ô Allah
      - اغْفِرْ: pardonne
      - لِي: à moi
      - جِدِّي: mes fautes commises sérieusement
      - وَهَزْلِي،: et celles commises en plaisantant
    fr: Ô Allah, pardonne-moi ce que j’ai commis sérieusement ou en plaisantant,
  - words:
      - وَخَطَئِي: et mes fautes involontaires
      - وَعَمْدِي،: et mes fautes délibérées
    fr: par erreur ou délibérément,
  - words:
      - وَكُلُّ: et tout
      - ذَلِكَ: cela
      - عِنْدِي.: se trouve en moi
    fr: et tout cela se trouve en moi.
  - words:
      - اللَّهُمَّ: Ô Allah
      - اغْفِرْ: pardonne
      - لِي: à moi
      - مَا: ce que
      - قَدَّمْتُ: j’ai fait plus tôt
      - وَمَا: et ce que
      - أَخَّرْتُ،: j’ai fait plus tard
    fr: Ô Allah, pardonne-moi mes fautes anciennes et récentes,
  - words:
      - وَمَا: et ce que
      - أَسْرَرْتُ: j’ai fait en secret
      - وَمَا: et ce que
      - أَعْلَنْتُ،: j’ai fait au grand jour
    fr: celles commises en secret ou au grand jour,
  - words:
      - وَمَا: et ce que
      - أَنْتَ: Toi
      - أَعْلَمُ: Tu connais mieux
      - بِهِ: cela
      - مِنِّي،: que moi
    fr: et ce que Tu connais mieux que moi.
  - words:
      - أَنْتَ: Tu es
      - الْمُقَدِّمُ: Celui qui fait avancer
      - وَأَنْتَ: et Tu es
      - الْمُؤَخِّرُ،: Celui qui fait reculer
    fr: Tu es Celui qui fait avancer et Tu es Celui qui fait reculer,
  - words:
      - وَأَنْتَ: et Tu es
      - عَلَى: sur
      - كُلِّ: toute
      - شَيْءٍ: chose
      - قَدِيرٌ: puissant
    fr: et Tu as pouvoir sur toute chose.
explanation:
  ar: >-
    روى أبو موسى رضي الله عنه أن النبي ﷺ كان يدعو بهذا الاستغفار المفصَّل. وهو يذكر الذنوب في أزواج
    متقابلة حتى لا يفوته منها شيء: الجِدّ والهزل، والخطأ والعمد، والمتقدم والمتأخر، والسر والعلانية.
    ويتكرر فيه «وما أنت أعلم به مني» ليشمل ما نسيه العبد أو لم ينتبه له. وفي هذا التفصيل تواضع لله،
    وتعليم للداعي أن يحاسب نفسه على أحواله كلها.
  fr: >-
    Abu Musa rapporte que le Prophète ﷺ faisait cette demande de pardon très détaillée. Elle nomme
    les fautes par paires pour n’en laisser aucune de côté : sérieux ou plaisanterie, erreur ou
    intention, ancien ou récent, secret ou grand jour. Les mots « ce que Tu connais mieux que moi »
    reviennent deux fois et couvrent ce que l’on a oublié ou jamais remarqué. Cette énumération est
    un acte d’humilité, qui apprend à examiner toute sa conduite.
glossary:
  - term: وَإِسْرَافِي
    ar: مجاوزتي الحد.
    fr: Le fait de dépasser la juste mesure, dans quelque domaine que ce soit.
  - term: جِدِّي وَهَزْلِي
    ar: ما وقع مني في حال الجِدّ وفي حال المزاح، والجِدّ هنا بكسر الجيم.
    fr: >-
      Littéralement « mon sérieux et ma plaisanterie » : les fautes commises dans l’un ou l’autre
      état.
  - term: وَخَطَئِي وَعَمْدِي
    ar: ما فعلته من غير قصد وما فعلته قاصدًا.
    fr: Ce que j’ai fait sans le vouloir et ce que j’ai fait exprès.
  - term: وَكُلُّ ذَلِكَ عِنْدِي
    ar: أي كل هذه الأنواع موجود عندي، وهو اعتراف بالتقصير.
    fr: >-
      Un aveu : je reconnais en moi chacune de ces sortes de fautes.
  - term: مَا قَدَّمْتُ وَمَا أَخَّرْتُ
    ar: "ما سبق من ذنوبي وما تأخّر منها، وقيل: ما مضى وما يأتي."
    fr: >-
      Littéralement « ce que j’ai avancé et ce que j’ai retardé » : toutes mes fautes, des premières
      aux dernières. On y inclut aussi les fautes à venir.
  - term: الْمُقَدِّمُ
    ar: الذي يقدّم من يشاء من خلقه بتوفيقه ورحمته.
    fr: Celui qui rapproche et élève qui Il veut, par Sa grâce.
  - term: الْمُؤَخِّرُ
    ar: الذي يؤخّر من يشاء بعدله وحكمته.
    fr: Celui qui laisse en arrière qui Il veut, selon Sa justice et Sa sagesse.
