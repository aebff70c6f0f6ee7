@rem On Windows this stands in for the exec in "npm start", by which signals reach the server elsewhere.
@%*
