id: 49
order: 49
topic: wellbeing
title:
  ar: عند المصيبة
  fr: Quand un malheur frappe
source:
  book_number: 921
  narrator:
    ar: أم سلمة
    fr: Umm Salama
  collections:
    muslim: 918
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - إِنَّا: certes, nous sommes
      - لِلَّهِ: à Allah
      - وَإِنَّا: et certes, nous
      - إِلَيْهِ: vers Lui
      - رَاجِعُونَ.: retournons
    fr: Nous appartenons à Allah, et c’est vers Lui que nous retournons.
  - words:
      - اللَّهُمَّ: Ô Allah
      - أْجُرْنِي: récompense-moi
      - فِي: dans
      - مُصِيبَتِي،: mon malheur
    fr: Ô Allah, récompense-moi dans mon malheur,
  - words:
      - وَأَخْلِفْ: et donne en remplacement
      - لِي: à moi
      - خَيْرًا: mieux
      - مِنْهَا: que cela
    fr: et donne-moi mieux que ce que j’ai perdu.
explanation:
  ar: >-
    أخبر النبي ﷺ أنه ما من عبد تصيبه مصيبة فيقول هذه الكلمات إلا أثابه الله في مصيبته وعوّضه خيرًا
    منها. أولها تسليم بأننا وما نحب مِلك لله، وأن مرجعنا إليه. وآخرها سؤال أمرين: الأجر على ما أصاب،
    والعِوَض عما فات. وقد قالتها أم سلمة رضي الله عنها حين تُوفّي زوجها أبو سلمة، فأخلف الله لها
    خيرًا منه، إذ تزوجها رسول الله ﷺ.
  fr: >-
    Le Prophète ﷺ a annoncé qu’Allah récompense tout serviteur qui dit ces mots lorsqu’un malheur le
    frappe, et lui donne mieux que ce qu’il a perdu. On reconnaît d’abord que nous-mêmes et ce que
    nous aimons appartenons à Allah et retournons à Lui. On demande ensuite deux choses : une
    récompense pour la peine subie et une compensation pour la perte. Umm Salama les prononça à la
    mort de son mari, Abu Salama, et Allah lui donna mieux : elle devint l’épouse du Prophète ﷺ.
glossary:
  - term: رَاجِعُونَ
    ar: عائدون إليه بعد الموت، وتُسمّى هذه الجملة الاسترجاع.
    fr: >-
      Nous revenons à Lui après la mort ; cette phrase du Coran s’appelle l’istirjāʿ.
  - term: أْجُرْنِي
    ar: أعطني الأجر، وتُنطق بهمزة ساكنة موصولة بما قبلها، ورُوي «آجرني» بالمد.
    fr: >-
      De « ajr », la récompense. Le mot se lie au précédent : « Allāhumma ʾjurnī ».
  - term: مُصِيبَتِي
    ar: ما نزل بي من مكروه، صغيرًا كان أو كبيرًا.
    fr: Tout événement pénible qui nous atteint, petit ou grand.
  - term: وَأَخْلِفْ
    ar: "بهمزة قطع وكسر اللام: عوِّضني عما فقدت."
    fr: Remplacer ce qui a été perdu par autre chose.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_790/nour_79001.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
