import { defineStrings } from '../define-strings.ts';

/** Keyed by the codes in `@tracker/core/import/problems`; mounted as `importExport.problems`. */
export const importProblems = defineStrings({
  en: {
    file: {
      unreadable: {
        title: 'This file could not be read',
        message:
          'The file could not be opened. If it is in the cloud, download it first, then try again.',
      },
      empty: {
        title: 'No series in here',
        message: 'The list is empty. Export it again, and check that it is your manga list.',
      },
      too_large: {
        title: 'This file is too large',
        message:
          'The limit is {{maxSize}} MB, far more than a reading list needs. Check that it is the right file, or split it.',
      },
      too_large_unpacked: {
        title: 'This file is too large',
        message:
          'It unpacks to more than {{maxUnpackedSize}} MB. Make a backup with less in it, then try again.',
      },
      too_many_rows: {
        title: 'This list is too long',
        message:
          'One import takes up to {{maxRows, number}} rows. Split the list and import each part.',
      },
      account_full: {
        title: 'Your library is full',
        message:
          'This import would take your library past what one account can hold, so nothing was imported. Try a shorter list.',
      },
      not_utf8: {
        title: 'This file is not UTF-8 text',
        message:
          'If it comes from a spreadsheet, save it as “CSV UTF-8”. For other text, save it as UTF-8, or copy it and use Paste notes.',
      },
      damaged: {
        title: 'This file is damaged or cut short',
        message:
          'It is not complete, or it was edited into something unreadable. Export it again and bring it unchanged.',
      },
      broken_quotes: {
        title: 'A quotation mark is out of place',
        message:
          'On line {{detail}}, a value starts with " and does not end with one. Fix that line, then try again.',
      },
      no_title_column: {
        title: 'No column of titles',
        message:
          'On line {{detail}}, name the column that holds your series “Title”, then try again.',
      },
      anime_list: {
        title: 'This is an anime list',
        message: 'Export your manga list instead: manhwa, manhua and webtoons are in that one.',
      },
      anilist_without_titles: {
        title: 'This AniList export has no titles',
        message:
          'It holds only AniList’s own numbers. Export your manga list with a list exporter, as MyAnimeList XML or as JSON with titles.',
      },
      picture: {
        title: 'This is a picture',
        message:
          'Bring your tracker’s export file instead, or copy the text in the picture and use Paste notes.',
      },
      document: {
        title: 'This is a document',
        message:
          'PDF and word-processor files cannot be read. Copy the list in it and use Paste notes.',
      },
      spreadsheet: {
        title: 'This is a spreadsheet workbook',
        message: 'Save or export it as “CSV UTF-8”, then bring that file.',
      },
      archive: {
        title: 'This is an archive',
        message: 'Unzip it and bring the list that is inside.',
      },
      web_page: {
        title: 'This is a saved web page',
        message: 'Use the site’s export button instead, or copy your list and use Paste notes.',
      },
      unknown_format: {
        title: 'This does not look like a reading list',
        message:
          'Bring a tracker’s export or a CSV with a Title column. For a plain list of titles, use Paste notes.',
      },
      backup_too_new: {
        title: 'This backup is from a newer version',
        message: 'Update the app, then try again.',
      },
      backup_too_large: {
        title: 'This backup is too large',
        message: 'It holds more than one account can. Export a new backup from the app.',
      },
      backup_invalid: {
        title: 'This backup is damaged',
        message:
          'The value at {{detail}} is not valid, so nothing was restored. Bring the file as the app exported it.',
      },
    },
    row: {
      no_title: 'It has no title.',
      line_too_long: 'The line is longer than {{value}} characters. Put one series on each line.',
      title_too_long: 'The title is longer than {{value}} characters.',
      invalid_chapter: '“{{value}}” is not a chapter number.',
      ambiguous_chapter:
        'In chapter “{{value}}”, the separator could mean thousands or decimals. Remove it if it means thousands.',
      several_chapters:
        'More than one number could be the chapter ({{value}}). Keep one series on the line, with “ch” before its chapter only.',
      unknown_status:
        '“{{value}}” is not a known status. Use Reading, On hold, Plan to read, Completed or Dropped.',
      extra_cells:
        'It has more values than there are columns. Put quotation marks around a value that holds a comma or a semicolon.',
      totals_row: 'This is a row of totals, not a series.',
      heading: 'This looks like a heading, not a series.',
      malformed_entry: 'This entry is damaged.',
      anime_entry: 'This is an anime.',
      not_in_library: 'It is only in your reading history there, not in your library.',
      invalid_rating: '“{{value}}” is not a rating on this list’s scale, so it is left out.',
      invalid_date: '“{{value}}” is not a date, so it is left out.',
      note_truncated: 'The note is cut to {{value}} characters.',
      season_chapter:
        'The chapter is taken as written. If it counts from the start of {{value}}, correct it after the import.',
      uncertain_title:
        '“{{value}}” is read as your progress. If it is part of the title, add a chapter after it, such as “ch 0”.',
    },
  },
  fr: {
    file: {
      unreadable: {
        title: 'Impossible de lire ce fichier',
        message:
          'Le fichier n’a pas pu être ouvert. S’il est dans le cloud, téléchargez-le, puis réessayez.',
      },
      empty: {
        title: 'Aucune série ici',
        message:
          'La liste est vide. Exportez-la de nouveau, en vérifiant qu’il s’agit de vos mangas.',
      },
      too_large: {
        title: 'Ce fichier est trop volumineux',
        message:
          'La limite est de {{maxSize}} Mo, bien plus qu’il n’en faut pour une liste. Vérifiez que c’est le bon fichier, ou découpez-le.',
      },
      too_large_unpacked: {
        title: 'Ce fichier est trop volumineux',
        message:
          'Décompressé, il dépasse {{maxUnpackedSize}} Mo. Créez une sauvegarde plus légère, puis réessayez.',
      },
      too_many_rows: {
        title: 'Cette liste est trop longue',
        message:
          'Un import accepte jusqu’à {{maxRows, number}} lignes. Découpez la liste et importez chaque partie.',
      },
      account_full: {
        title: 'Votre bibliothèque est pleine',
        message:
          'Cet import dépasserait la capacité d’un compte : rien n’a été importé. Essayez une liste plus courte.',
      },
      not_utf8: {
        title: 'Ce fichier n’est pas du texte UTF-8',
        message:
          'S’il vient d’un tableur, enregistrez-le en « CSV UTF-8 ». Sinon, enregistrez-le en UTF-8, ou copiez-le dans Coller des notes.',
      },
      damaged: {
        title: 'Ce fichier est abîmé ou tronqué',
        message:
          'Il est incomplet, ou une modification l’a rendu illisible. Exportez-le de nouveau, sans le modifier.',
      },
      broken_quotes: {
        title: 'Un guillemet est mal placé',
        message:
          'À la ligne {{detail}}, une valeur s’ouvre par " sans se refermer. Corrigez cette ligne, puis réessayez.',
      },
      no_title_column: {
        title: 'Aucune colonne de titres',
        message:
          'À la ligne {{detail}}, nommez « Titre » la colonne de vos séries, puis réessayez.',
      },
      anime_list: {
        title: 'C’est une liste d’animes',
        message:
          'Exportez plutôt votre liste de mangas : manhwas, manhuas et webtoons s’y trouvent.',
      },
      anilist_without_titles: {
        title: 'Cet export AniList n’a pas de titres',
        message:
          'Il ne contient que des numéros AniList. Exportez vos mangas avec un outil d’export, en XML MyAnimeList ou en JSON avec les titres.',
      },
      picture: {
        title: 'C’est une image',
        message:
          'Choisissez plutôt le fichier exporté par votre app, ou copiez le texte de l’image dans Coller des notes.',
      },
      document: {
        title: 'C’est un document',
        message:
          'Les PDF et fichiers de traitement de texte ne sont pas lus. Copiez votre liste dans Coller des notes.',
      },
      spreadsheet: {
        title: 'C’est un classeur',
        message: 'Enregistrez-le ou exportez-le en « CSV UTF-8 », puis choisissez ce fichier.',
      },
      archive: {
        title: 'C’est une archive',
        message: 'Décompressez-la et choisissez la liste qu’elle contient.',
      },
      web_page: {
        title: 'C’est une page web enregistrée',
        message:
          'Utilisez plutôt le bouton d’export du site, ou copiez votre liste dans Coller des notes.',
      },
      unknown_format: {
        title: 'Cela ne ressemble pas à une liste de lecture',
        message:
          'Choisissez l’export d’une app de suivi ou un CSV avec une colonne Titre. Pour une simple liste de titres, utilisez Coller des notes.',
      },
      backup_too_new: {
        title: 'Cette sauvegarde vient d’une version plus récente',
        message: 'Mettez l’app à jour, puis réessayez.',
      },
      backup_too_large: {
        title: 'Cette sauvegarde est trop volumineuse',
        message:
          'Elle dépasse la capacité d’un compte. Exportez une nouvelle sauvegarde depuis l’app.',
      },
      backup_invalid: {
        title: 'Cette sauvegarde est abîmée',
        message:
          'La valeur {{detail}} n’est pas valide : rien n’a été restauré. Choisissez le fichier tel que l’app l’a exporté.',
      },
    },
    row: {
      no_title: 'Le titre manque.',
      line_too_long: 'La ligne dépasse {{value}} caractères. Mettez une seule série par ligne.',
      title_too_long: 'Le titre dépasse {{value}} caractères.',
      invalid_chapter: '« {{value}} » n’est pas un numéro de chapitre.',
      ambiguous_chapter:
        'Dans le chapitre « {{value}} », le séparateur peut marquer les milliers ou les décimales. Retirez-le s’il marque les milliers.',
      several_chapters:
        'Plusieurs nombres peuvent être le chapitre ({{value}}). Gardez une série par ligne, avec « ch » devant son chapitre uniquement.',
      unknown_status:
        '« {{value}} » n’est pas un statut connu. Utilisez En cours, En pause, À lire, Terminé ou Abandonné.',
      extra_cells:
        'Il y a plus de valeurs que de colonnes. Mettez entre guillemets toute valeur contenant une virgule ou un point-virgule.',
      totals_row: 'C’est une ligne de totaux, pas une série.',
      heading: 'Cela ressemble à un intertitre, pas à une série.',
      malformed_entry: 'Cette entrée est abîmée.',
      anime_entry: 'C’est un anime.',
      not_in_library: 'Elle ne figure que dans votre historique, pas dans votre bibliothèque.',
      invalid_rating:
        '« {{value}} » n’est pas une note du barème de cette liste : elle est ignorée.',
      invalid_date: '« {{value}} » n’est pas une date : elle est ignorée.',
      note_truncated: 'Le commentaire est coupé à {{value}} caractères.',
      season_chapter:
        'Le chapitre est repris tel quel. S’il se compte depuis le début de {{value}}, corrigez-le après l’import.',
      uncertain_title:
        '« {{value}} » est lu comme votre progression. Si cela fait partie du titre, ajoutez un chapitre à la suite, par exemple « ch 0 ».',
    },
  },
});
