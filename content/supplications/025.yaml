id: 25
order: 25
topic: forgiveness
title:
  ar: كفارة المجلس
  fr: En quittant une assemblée
source:
  book_number: 832
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    tirmidhi: 3433
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - سُبْحَانَكَ: gloire à Toi
      - اللَّهُمَّ: Ô Allah
      - وَبِحَمْدِكَ،: et par Ta louange
    fr: Gloire et louange à Toi, ô Allah !
  - words:
      - أَشْهَدُ: j’atteste
      - أَنْ: que
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - أَنْتَ،: Toi
    fr: J’atteste qu’il n’y a de divinité que Toi.
  - words:
      - أَسْتَغْفِرُكَ: je Te demande pardon
      - وَأَتُوبُ: et je reviens repentant
      - إِلَيْكَ: vers Toi
    fr: Je Te demande pardon et je reviens à Toi, repentant.
explanation:
  ar: >-
    يُقال هذا الذكر قبل القيام من المجلس. فقد أخبر النبي ﷺ أن من جلس في مجلس فكثُر فيه لَغَطُه، أي
    كلامه الذي لا نفع فيه، ثم قاله قبل أن يقوم، غُفر له ما كان في مجلسه ذلك. ولهذا عُرف بكفّارة
    المجلس. وهو يجمع التسبيح والحمد والتوحيد والاستغفار، فيكون آخر كلام الجالس ذكرًا لله.
  fr: >-
    Ces mots se disent avant de se lever d’une assemblée. Le Prophète ﷺ a annoncé que celui qui y a
    tenu beaucoup de propos futiles, puis les prononce avant de partir, se voit pardonner ce qui s’y
    est passé. De là vient leur nom, « l’expiation de l’assemblée ». Ils réunissent la
    glorification, la louange, l’attestation de foi et le repentir, si bien que la conversation
    s’achève sur le rappel d’Allah.
glossary:
  - term: سُبْحَانَكَ
    ar: أنزّهك عن كل نقص وعيب.
    fr: Je Te déclare exempt de tout défaut et de toute imperfection.
  - term: وَبِحَمْدِكَ
    ar: أي أسبّحك حامدًا لك.
    fr: >-
      Littéralement « et par Ta louange » : je Te glorifie tout en Te louant.
  - term: وَأَتُوبُ إِلَيْكَ
    ar: أرجع إليك نادمًا على الذنب عازمًا على تركه.
    fr: Je reviens à Toi en regrettant ma faute, décidé à ne pas la refaire.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_830/nour_83003.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
