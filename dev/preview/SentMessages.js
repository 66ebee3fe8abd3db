import axios from 'axios';
import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 4;

export const SentMessages = ({apiUrl}) => {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const timer = setInterval(
      () =>
        axios.get(`${apiUrl}/dev/messages`).then(
          response => setMessages(response.data.slice(0, MAX_MESSAGE_COUNT)),
          () => setMessages([]),
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [apiUrl]);

  return (
    <section>
      <h2>Sent mail and SMS</h2>
      {messages.map((message, index) => (
        <p key={index}>
          <b>{message.to}</b> {message.text}
        </p>
      ))}
    </section>
  );
};
