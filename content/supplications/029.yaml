id: 29
order: 29
topic: prayer
title:
  ar: عند سماع الأذان
  fr: En entendant l’appel à la prière
source:
  book_number: 1039
  narrator:
    ar: جابر بن عبد الله
    fr: Jabir ibn Abdallah
  collections:
    bukhari: 614
  grade: sahih
  graded_by: [bukhari]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - رَبَّ: Seigneur
      - هَذِهِ: de cet
      - الدَّعْوَةِ: appel
      - التَّامَّةِ،: parfait
    fr: Ô Allah, Seigneur de cet appel parfait
  - words:
      - وَالصَّلَاةِ: et de la prière
      - الْقَائِمَةِ،: qui va être accomplie
    fr: et de la prière qui va être accomplie,
  - words:
      - آتِ: accorde
      - مُحَمَّدًا: à Muhammad
      - الْوَسِيلَةَ: la place éminente
      - وَالْفَضِيلَةَ،: et l’excellence
    fr: accorde à Muhammad la place éminente et l’excellence,
  - words:
      - وَابْعَثْهُ: et ressuscite-le
      - مَقَامًا: à un rang
      - مَحْمُودًا: digne de louange
      - الَّذِي: celui que
      - وَعَدْتَهُ: Tu lui as promis
    fr: et ressuscite-le au rang digne de louange que Tu lui as promis.
explanation:
  ar: >-
    يقول المسلم هذا الدعاء حين يسمع النداء إلى الصلاة. وهو لا يسأل فيه شيئًا لنفسه، بل يسأل للنبي ﷺ
    أعلى المنازل والمقام الذي وعده الله إياه. وقد أخبر النبي ﷺ في حديث جابر رضي الله عنه أن من قاله
    حلّت له شفاعته يوم القيامة.
  fr: >-
    On dit cette invocation lorsqu’on entend l’appel à la prière. On n’y demande rien pour soi : on
    demande pour le Prophète ﷺ la plus haute place et le rang qu’Allah lui a promis. Dans le hadith
    de Jabir, le Prophète ﷺ annonce que son intercession sera acquise, le Jour de la résurrection, à
    celui qui la prononce.
glossary:
  - term: الدَّعْوَةِ التَّامَّةِ
    ar: الأذان، وُصف بالتمام لأنه دعوة إلى توحيد الله لا نقص فيها.
    fr: >-
      L’adhan, dit « parfait » parce qu’il proclame l’unicité d’Allah sans que rien n’y manque.
  - term: الْقَائِمَةِ
    ar: "التي ستُقام بعد النداء، وقيل: الدائمة الباقية."
    fr: >-
      La prière sur le point d’être accomplie ou, selon une autre explication, celle qui demeure à
      jamais.
  - term: الْوَسِيلَةَ
    ar: أصلها ما يُتقرَّب به، والمراد هنا منزلة عالية في الجنة.
    fr: >-
      À l’origine, ce qui rapproche ; ici, le nom d’une très haute place au Paradis.
  - term: وَالْفَضِيلَةَ
    ar: المرتبة الزائدة على سائر الخلق.
    fr: Un degré qui dépasse celui de toutes les autres créatures.
  - term: مَقَامًا مَحْمُودًا
    ar: >-
      مقام يحمده عليه الخلق يوم القيامة، وهو عند أكثر العلماء الشفاعة العظمى.
    fr: >-
      Le rang qui lui vaudra l’éloge de tous au Jour de la résurrection : pour la plupart des
      savants, la grande intercession.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_654/nour_65406.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
