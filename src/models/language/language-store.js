import i18next from 'i18next';

const LANGUAGE_KEY = 'language';

// Each in its own script, so that it is found from any other language.
export const LANGUAGE_NAMES = {en: 'English', hi: 'हिन्दी'};

/** The language chosen on this phone; until then the user's, or else the phone's own. */
export class LanguageStore {
  #storage;
  #chosenLanguage = null;

  constructor(storage) {
    this.#storage = storage;
  }

  async restore() {
    this.#chosenLanguage = await this.#storage.getItem(LANGUAGE_KEY);
    const phoneLanguage = new Intl.DateTimeFormat()
      .resolvedOptions()
      .locale.split('-')[0];
    await i18next.changeLanguage(
      this.#chosenLanguage ??
        (phoneLanguage in LANGUAGE_NAMES ? phoneLanguage : 'en'),
    );
  }

  async choose(language) {
    this.#chosenLanguage = language;
    await i18next.changeLanguage(language);
    // With full storage, the choice lasts until the app closes.
    await this.#storage.setItem(LANGUAGE_KEY, language).catch(() => {});
  }

  /** English is the server's default, so only another `locale` shows that the user chose it. */
  async adoptUserLocale(locale) {
    if (this.#chosenLanguage === null && locale !== 'en') {
      await this.choose(locale);
    }
  }
}
