class InMemoryMailer:
    def __init__(self):
        self.emails = []

    def send(self, email):
        self.emails.append(email)
