import axios from 'axios';
import {TEST_LOGINS, TEST_PASSWORD} from '../test-logins';

export const LoginControls = ({services}) => {
  const signIn = async identifier => {
    const {data} = await axios.post(`${services.apiUrl}/auth/login`, {
      identifier,
      password: TEST_PASSWORD,
    });
    await services.tokenStorage.setToken(data.token);
    await services.storage.setItem(
      'account',
      JSON.stringify({user: data.user}),
    );
    window.location.reload();
  };

  return (
    <section>
      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([label, identifier]) => (
        <button
          key={label}
          title={identifier}
          onClick={() => signIn(identifier)}>
          {label}
        </button>
      ))}
      <p>Password: {TEST_PASSWORD}</p>
    </section>
  );
};
